// Writes the advance widths of Noto Sans Regular, from which the game's line
// breaks can be reproduced. The font itself is not part of the app.

const fs = require("node:fs");
const path = require("node:path");

const opentype = require("opentype.js");

const FONT_PATH =
  require.resolve("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf");
const OUTPUT_PATH = path.join(__dirname, "../src/chatbox/glyph-widths.json");
const FIRST_PRINTABLE_CODE_POINT = 0x20;

const font = opentype.parse(fs.readFileSync(FONT_PATH));

// Each range is `{ start, widths }`, for consecutive code points.
const ranges = [];
for (const [key, glyphIndex] of Object.entries(
  font.tables.cmap.glyphIndexMap,
)) {
  const codePoint = Number(key);
  if (codePoint < FIRST_PRINTABLE_CODE_POINT) {
    continue;
  }
  const lastRange = ranges.at(-1);
  if (!lastRange || lastRange.start + lastRange.widths.length !== codePoint) {
    ranges.push({ start: codePoint, widths: [] });
  }
  ranges.at(-1).widths.push(font.glyphs.get(glyphIndex).advanceWidth);
}

const lines = ranges.map((range) => JSON.stringify(range));
fs.writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
