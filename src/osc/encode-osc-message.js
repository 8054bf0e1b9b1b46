const OSC_ALIGNMENT_BYTES = 4;

const textEncoder = new TextEncoder();

/** Returns the UTF-8 bytes of `text`, NUL-terminated and padded to alignment. */
function encodeOscString(text) {
  if (text.includes("\0")) {
    throw new RangeError(
      `OSC string contains NUL at index ${text.indexOf("\0")}`,
    );
  }
  const bytes = textEncoder.encode(text);
  const paddingLength =
    OSC_ALIGNMENT_BYTES - (bytes.length % OSC_ALIGNMENT_BYTES);
  return [...bytes, ...new Uint8Array(paddingLength)];
}

function getTypeTag(argument) {
  if (typeof argument === "string") {
    return "s";
  }
  if (typeof argument === "boolean") {
    return argument ? "T" : "F";
  }
  throw new TypeError(`OSC argument ${argument} is not a string or a boolean`);
}

/** Encodes an OSC 1.0 message. A boolean is carried by its type tag alone. */
export function encodeOscMessage(address, args) {
  const typeTags = `,${args.map(getTypeTag).join("")}`;
  const stringArgs = args.filter((argument) => typeof argument === "string");
  return Uint8Array.from(
    [address, typeTags, ...stringArgs].flatMap(encodeOscString),
  );
}
