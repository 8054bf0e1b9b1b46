import fs from "node:fs";
import path from "node:path";

const SWIFT_SOURCE_PATH = path.join(
  __dirname,
  "../../node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift",
);

describe("the installed iOS speech recognizer", () => {
  const source = fs
    .readFileSync(SWIFT_SOURCE_PATH, "utf8")
    .replace(/\s+/g, " ");

  it("refuses a locale that has no on-device support", () => {
    expect(source).toContain(
      "if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {" +
        " errorHandler(RecognizerError.nilRecognizer) reset(andEmitEnd: true) return }",
    );
  });

  it("passes requiresOnDeviceRecognition to iOS unconditionally", () => {
    expect(source).toContain(
      "request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition",
    );
    expect(source).not.toContain("if recognizer.supportsOnDeviceRecognition");
  });
});
