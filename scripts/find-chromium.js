const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

const DEFAULT_INSTALL_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** Returns CHROMIUM_PATH, or else the path of the installed Chromium or Chrome. */
function findChromium() {
  const searchPaths = process.env.PATH.split(path.delimiter).flatMap(
    (directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...searchPaths, ...DEFAULT_INSTALL_PATHS].find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it or set CHROMIUM_PATH.",
    );
  }
  return executablePath;
}

module.exports = { findChromium };
