import ipaddr from "ipaddr.js";

const { IPv4 } = ipaddr;
const BITS_PER_OCTET = 8;
const DEFAULT_EXAMPLE_IP = "192.168.1.20";

// iOS reports "0.0.0.0" for a missing value, and Android can report IPv6.
function isKnownIpv4(address) {
  return Boolean(address) && address !== "0.0.0.0" && IPv4.isValid(address);
}

/** Returns the phone's subnet in CIDR notation, or null if it is unknown. */
export function getSubnet({ ipAddress, subnetMask }) {
  if (!isKnownIpv4(ipAddress) || !isKnownIpv4(subnetMask)) {
    return null;
  }
  const prefixLength = IPv4.parse(subnetMask).prefixLengthFromSubnetMask();
  return prefixLength === null ? null : `${ipAddress}/${prefixLength}`;
}

/** False if the phone's subnet is unknown. */
export function isInPhoneSubnet(ip, network) {
  const subnet = getSubnet(network);
  return (
    subnet !== null &&
    IPv4.isValid(ip) &&
    IPv4.parse(ip).match(IPv4.parseCIDR(subnet))
  );
}

/** Returns the octets that the whole subnet shares, such as "192.168.1.", or "". */
export function getSubnetPrefix(network) {
  const subnet = getSubnet(network);
  if (subnet === null) {
    return "";
  }
  const [{ octets }, prefixLength] = IPv4.parseCIDR(subnet);
  const octetCount = Math.min(Math.floor(prefixLength / BITS_PER_OCTET), 3);
  return octets
    .slice(0, octetCount)
    .map((octet) => `${octet}.`)
    .join("");
}

/** Returns an address near the phone's that is not the phone's own. */
export function getExampleIp(network) {
  if (getSubnet(network) === null) {
    return DEFAULT_EXAMPLE_IP;
  }
  const { octets } = IPv4.parse(network.ipAddress);
  const exampleIp = [20, octets[3] + 1, octets[3] - 1]
    .map((lastOctet) => [...octets.slice(0, 3), lastOctet].join("."))
    .find((ip) => ip !== network.ipAddress && isInPhoneSubnet(ip, network));
  return exampleIp ?? DEFAULT_EXAMPLE_IP;
}
