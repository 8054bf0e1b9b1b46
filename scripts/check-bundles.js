// Checks the Hermes bundles that `expo export --source-maps` wrote to dist/.

const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "dist");
// Source paths are relative to the repository root.
const TOOLING_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\//;
const APP_ROOT_SOURCE = "/src/app-root.js";
const MAX_BUNDLE_BYTES = 5_000_000;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

function checkBundle(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replaceAll("\\", "/"),
  );
  if (!sources.includes(APP_ROOT_SOURCE)) {
    throw new Error(
      `The ${platform} source map does not list ${APP_ROOT_SOURCE}`,
    );
  }
  const toolingSources = sources.filter((source) =>
    TOOLING_SOURCE_PATTERN.test(source),
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${toolingSources.join(", ")}`,
    );
  }
  const { size } = fs.statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${size} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${size} bytes, no development or test file`);
}

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
for (const platform of ["android", "ios"]) {
  checkBundle(
    platform,
    path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
  );
}
