import fs from "node:fs";
import path from "node:path";

const LANGUAGES = ["ja", "ko", "zh-Hans", "zh-Hant", "es", "fr", "de"];

function flattenStrings(node, keyPrefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[keyPrefix + name, value]]
      : flattenStrings(value, `${keyPrefix}${name}.`),
  );
}

function readStrings(language) {
  return flattenStrings(require(`../../src/lang/${language}.json`));
}

function readKeys(language) {
  return readStrings(language).map(([key]) => key);
}

function readMarkup(language) {
  return readStrings(language).map(([key, text]) => [
    key,
    text.match(/{{\w+}}|<\/?b>/g)?.sort(),
  ]);
}

describe.each(LANGUAGES)("%s", (language) => {
  it("has the same keys as English", () => {
    expect(readKeys(language)).toEqual(readKeys("en"));
  });

  it("has the same interpolation names and tags as English", () => {
    expect(readMarkup(language)).toEqual(readMarkup("en"));
  });
});

it("has an English string for each key that the source names", () => {
  const sourcePaths = ["app", "src"].flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true })
      .filter((name) => name.endsWith(".js"))
      .map((name) => path.join(directory, name)),
  );

  const usedKeys = sourcePaths.flatMap(
    (sourcePath) =>
      fs
        .readFileSync(sourcePath, "utf8")
        .match(/(?<=\bt\("|messageKey: ")[\w.]+/g) ?? [],
  );

  expect(usedKeys).toContain("chat.send");
  expect(readKeys("en")).toEqual(expect.arrayContaining(usedKeys));
});
