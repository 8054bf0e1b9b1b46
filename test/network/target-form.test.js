import { parseTargetForm } from "../../src/network/target-form";

function parseFields(fields) {
  return parseTargetForm({
    ip: "192.168.1.20",
    port: "9000",
    label: "",
    ...fields,
  });
}

describe("parseTargetForm", () => {
  it("returns a target and no errors for valid fields", () => {
    expect(parseFields({ label: " Quest 3 " })).toStrictEqual({
      target: { ip: "192.168.1.20", port: 9000, label: "Quest 3" },
      errors: {},
    });
  });

  it.each([
    ["outer whitespace", " 192.168.1.20\n"],
    ["full-width characters", "１９２．１６８．１．２０"],
    ["ideographic full stops", "192。168｡1。20"],
    ["commas", "192,168,1,20"],
    ["a space after each dot", "192. 168. 1. 20"],
    ["leading zeros", "192.168.001.020"],
    ["invisible characters", "\u202a192.168.1.20\u202c\u200b"],
  ])("canonicalizes an IP with %s", (_, ip) => {
    expect(parseFields({ ip }).target.ip).toBe("192.168.1.20");
  });

  it.each(["127.0.0.1", "10.0.1.255", "223.255.255.255"])(
    "accepts the IP %s",
    (ip) => {
      expect(parseFields({ ip }).errors).toStrictEqual({});
    },
  );

  it.each([
    ["", "required"],
    [" \u200b", "required"],
    ["fe80::1c2b:3d4e%12", "ipv6"],
    ["[::1]:9000", "ipv6"],
    ["::ffff:192.168.1.20", "ipv6"],
    ["192.168.1", "format"],
    ["192.168.1.20.5", "format"],
    ["192.168..20", "format"],
    ["192.168.1.2 0", "format"],
    ["0xc0.168.1.20", "format"],
    ["192.168.1.-1", "format"],
    ["my-pc.local", "format"],
    ["http://192.168.1.20", "format"],
    ["300.1.1.1", "range"],
    ["192.168.1.256", "range"],
    ["1.1.1.9999999999999999999999999", "range"],
    ["0.0.0.0", "notUnicast"],
    ["224.0.0.1", "notUnicast"],
    ["239.255.255.250", "notUnicast"],
    ["255.255.255.255", "notUnicast"],
    ["192.168.1.20:", "embeddedPort"],
    ["192.168.1.20:0", "embeddedPort"],
    ["192.168.1.20:65536", "embeddedPort"],
    ["192.168.1.20:9000:9001", "embeddedPort"],
  ])("rejects the IP %j as %s", (ip, expected) => {
    expect(parseFields({ ip })).toStrictEqual({
      target: null,
      errors: { ip: expected },
    });
  });

  it.each([
    ["192.168.1.20:9001", "9000"],
    ["192.168.1.20：９００１", ""],
    ["192.168.1.20 : 9001", "abc"],
  ])("prefers the port in %j to the port field %j", (ip, port) => {
    expect(parseFields({ ip, port }).target.port).toBe(9001);
  });

  it.each([
    ["1", 1],
    ["65535", 65535],
    [" 09000 ", 9000],
    ["９０００", 9000],
  ])("reads the port %j as %d", (port, expected) => {
    expect(parseFields({ port }).target.port).toBe(expected);
  });

  it.each(["", "0", "65536", "-1", "90.5", "9e3", "0x10", "port"])(
    "rejects the port %j",
    (port) => {
      expect(parseFields({ port }).errors).toStrictEqual({ port: "invalid" });
    },
  );

  it("defaults a blank label to the canonical IP", () => {
    const { target } = parseFields({ ip: "192,168,1,020:9001", label: " " });
    expect(target.label).toBe("192.168.1.20");
  });

  it.each([
    [30, {}],
    [31, { label: "tooLong" }],
  ])(
    "for a label of %d characters returns the errors %j",
    (length, expected) => {
      expect(parseFields({ label: "a".repeat(length) }).errors).toStrictEqual(
        expected,
      );
    },
  );

  it("reports every oversized field", () => {
    const text = "1".repeat(2001);
    expect(
      parseFields({ ip: text, port: text, label: text }).errors,
    ).toStrictEqual({
      ip: "oversized",
      port: "oversized",
      label: "oversized",
    });
  });
});
