import { getAddressWarning } from "../../src/network/address-warning";

describe("getAddressWarning", () => {
  it.each([
    ["192.168.1.20", "192.168.1.5", "255.255.255.0", null],
    ["127.0.0.1", "192.168.1.5", "255.255.255.0", "loopback"],
    ["192.168.1.0", "192.168.1.5", "255.255.255.0", "subnetAddress"],
    ["192.168.1.255", "192.168.1.5", "255.255.255.0", "subnetAddress"],
    ["192.168.1.255", "192.168.1.5", "255.255.252.0", null],
    ["192.168.1.5", "192.168.1.5", "255.255.255.0", "ownAddress"],
    ["192.168.1.5", "192.168.1.5", null, "ownAddress"],
    ["192.169.1.20", "192.168.1.5", "255.255.255.0", "publicAddress"],
    ["172.32.0.1", null, null, "publicAddress"],
    ["192.168.2.20", "192.168.1.5", "255.255.255.0", "otherSubnet"],
    ["100.64.0.1", "192.168.1.5", "255.255.255.0", "otherSubnet"],
    ["169.254.3.4", "192.168.1.5", "255.255.255.0", "otherSubnet"],
    ["192.168.2.20", "192.168.1.5", "255.255.252.0", null],
    ["192.168.2.20", null, null, null],
    ["192.168.2.20", "192.168.1.5", null, null],
    ["192.168.2.20", "0.0.0.0", "255.255.255.0", null],
    ["192.168.2.20", "fe80::1", "255.255.255.0", null],
    ["192.168.2.20", "192.168.1.5", "255.0.255.0", null],
  ])(
    "for %s from a phone at %s/%s returns %s",
    (ip, ipAddress, subnetMask, expected) => {
      expect(getAddressWarning(ip, { ipAddress, subnetMask })).toBe(expected);
    },
  );
});
