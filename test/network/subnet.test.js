import { getExampleIp, getSubnetPrefix } from "../../src/network/subnet";

describe.each([
  ["10.0.7.5", "255.255.255.0", "10.0.7.", "10.0.7.20"],
  ["10.0.7.20", "255.255.255.0", "10.0.7.", "10.0.7.21"],
  ["192.168.5.9", "255.255.252.0", "192.168.", "192.168.5.20"],
  ["172.20.10.2", "255.255.255.240", "172.20.10.", "172.20.10.3"],
  [null, null, "", "192.168.1.20"],
])(
  "a phone at %s/%s",
  (ipAddress, subnetMask, expectedPrefix, expectedExample) => {
    it(`has the prefix "${expectedPrefix}"`, () => {
      expect(getSubnetPrefix({ ipAddress, subnetMask })).toBe(expectedPrefix);
    });

    it(`has the example ${expectedExample}`, () => {
      expect(getExampleIp({ ipAddress, subnetMask })).toBe(expectedExample);
    });
  },
);
