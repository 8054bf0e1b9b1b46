import { ipSchema, portSchema } from "../../src/network/address-schemas";

describe("ipSchema", () => {
  it("accepts a canonical unicast address", () => {
    expect(ipSchema.validate("192.168.1.20")).toEqual({
      value: "192.168.1.20",
    });
  });

  it.each([
    ["192.168.1.020", "string.ipVersion"],
    [" 192.168.1.20", "string.ipVersion"],
    ["192.168.1", "string.ipVersion"],
    ["224.0.0.1", "any.invalid"],
    [3232235796, "string.base"],
  ])("rejects %j with %s", (ip, expected) => {
    expect(ipSchema.validate(ip).error.details[0].type).toBe(expected);
  });
});

describe("portSchema", () => {
  it.each([
    [0, "number.min"],
    [65536, "number.max"],
    [90.5, "number.integer"],
    ["9000", "number.base"],
  ])("rejects %j with %s", (port, expected) => {
    expect(portSchema.validate(port).error.details[0].type).toBe(expected);
  });
});
