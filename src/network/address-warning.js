import ipaddr from "ipaddr.js";

const { IPv4 } = ipaddr;

// iOS reports "0.0.0.0" for a missing value, and Android can report IPv6.
function isKnownIpv4(address) {
  return Boolean(address) && address !== "0.0.0.0" && IPv4.isValid(address);
}

function isOnOtherSubnet(ip, { ipAddress, subnetMask }) {
  if (!isKnownIpv4(ipAddress) || !isKnownIpv4(subnetMask)) {
    return false;
  }
  const prefixLength = IPv4.parse(subnetMask).prefixLengthFromSubnetMask();
  return (
    prefixLength !== null &&
    !IPv4.parse(ip).match(IPv4.parse(ipAddress), prefixLength)
  );
}

/**
 * Returns why the canonical address `ip` is unlikely to be the game device:
 * "ownAddress", "publicAddress", "otherSubnet" or null. `ipAddress` and
 * `subnetMask` describe the phone, and are null when unknown.
 */
export function getAddressWarning(ip, { ipAddress, subnetMask }) {
  const range = IPv4.parse(ip).range();
  // The game can run on the same phone.
  if (range === "loopback") {
    return null;
  }
  if (ip === ipAddress) {
    return "ownAddress";
  }
  // ipaddr.js calls an address "unicast" when it is in no special-use range.
  if (range === "unicast") {
    return "publicAddress";
  }
  return isOnOtherSubnet(ip, { ipAddress, subnetMask }) ? "otherSubnet" : null;
}
