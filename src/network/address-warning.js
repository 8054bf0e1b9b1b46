import ipaddr from "ipaddr.js";

import { getSubnet, isInPhoneSubnet } from "./subnet";

const { IPv4 } = ipaddr;

/**
 * Returns why the canonical address `ip` is unlikely to be the game device, as a
 * key of `connect.warnings`, or null. `network` describes the phone.
 */
export function getAddressWarning(ip, network) {
  const range = IPv4.parse(ip).range();
  if (range === "loopback") {
    return "loopback";
  }
  if (ip === network.ipAddress) {
    return "ownAddress";
  }
  // ipaddr.js calls an address "unicast" when it is in no special-use range.
  if (range === "unicast") {
    return "publicAddress";
  }
  const subnet = getSubnet(network);
  if (subnet === null) {
    return null;
  }
  if (!isInPhoneSubnet(ip, network)) {
    return "otherSubnet";
  }
  const reservedIps = [
    IPv4.networkAddressFromCIDR(subnet),
    IPv4.broadcastAddressFromCIDR(subnet),
  ].map(String);
  return reservedIps.includes(ip) ? "subnetAddress" : null;
}
