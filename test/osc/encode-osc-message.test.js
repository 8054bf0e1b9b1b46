import * as fc from "fast-check";
import { encode, Message } from "node-osc";

import { encodeOscMessage } from "../../src/osc/encode-osc-message";
import { PROPERTY_OPTIONS } from "../harness/property";

function encodeToHex(address, args) {
  return Buffer.from(encodeOscMessage(address, args)).toString("hex");
}

it.each([
  [
    "/chatbox/input",
    ["hello", true, true],
    "2f63686174626f782f696e70757400002c7354540000000068656c6c6f000000",
  ],
  [
    "/chatbox/input",
    ["中😀", true, true],
    "2f63686174626f782f696e70757400002c73545400000000e4b8adf09f988000",
  ],
  [
    "/chatbox/input",
    ["", true, false],
    "2f63686174626f782f696e70757400002c7354460000000000000000",
  ],
  ["/chatbox/typing", [false], "2f63686174626f782f747970696e67002c460000"],
])("encodes %s %j", (address, args, expectedHex) => {
  expect(encodeToHex(address, args)).toBe(expectedHex);
});

it("produces the same bytes as node-osc for random Unicode text", () => {
  const textArbitrary = fc
    .string({ unit: "binary", maxLength: 144, size: "max" })
    .filter((text) => !text.includes("\0"));

  fc.assert(
    fc.property(textArbitrary, fc.boolean(), fc.boolean(), (...args) => {
      const expectedBytes = encode(new Message("/chatbox/input", ...args));
      expect(encodeToHex("/chatbox/input", args)).toBe(
        expectedBytes.toString("hex"),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it("rejects a string with NUL, which would end it early", () => {
  expect(() => encodeOscMessage("/a", ["a\0b"])).toThrow("contains NUL");
});

it("rejects an argument of an unsupported type", () => {
  expect(() => encodeOscMessage("/a", [1])).toThrow(
    "OSC argument 1 is not a string or a boolean",
  );
});
