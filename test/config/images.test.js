import fs from "node:fs";
import path from "node:path";

const IMAGES_DIRECTORY = path.join(__dirname, "../../assets/images");
const PNG_COLOR_TYPES = { 2: "RGB", 6: "RGBA" };

function readPngHeader(fileName) {
  const bytes = fs.readFileSync(path.join(IMAGES_DIRECTORY, fileName));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: PNG_COLOR_TYPES[bytes[25]],
  };
}

// The App Store rejects an icon with an alpha channel, and Android draws themed
// and notification icons from the alpha channel alone.
it.each([
  ["icon.png", 1024, "RGB"],
  ["adaptive-foreground.png", 432, "RGBA"],
  ["notification-icon.png", 96, "RGBA"],
])("%s is a %i px square in %s", (fileName, sizePx, colorType) => {
  expect(readPngHeader(fileName)).toEqual({
    width: sizePx,
    height: sizePx,
    colorType,
  });
});
