import { createLogger } from "../../src/services/logger";
import { createSpeechService } from "../../src/services/speech";
import { createFakeSpeechRecognizer } from "../fakes/fake-speech-recognizer";

const ANDROID_12 = { OS: "android", Version: 32 };
const ANDROID_13 = { OS: "android", Version: 33 };
const IOS = { OS: "ios", Version: "18.0" };

function createSpeech(options, platform = ANDROID_13) {
  const recognizer = createFakeSpeechRecognizer(options);
  return {
    recognizer,
    speech: createSpeechService(recognizer, platform, createLogger()),
  };
}

it.each([
  [ANDROID_13, true, true],
  [ANDROID_13, false, false],
  [ANDROID_12, true, false],
  [IOS, true, true],
  [IOS, false, false],
])(
  "on %j with on-device support %s, isAvailable is %s",
  (platform, supportsOnDevice, expected) => {
    const { speech } = createSpeech({ supportsOnDevice }, platform);

    expect(speech.isAvailable()).toBe(expected);
  },
);

describe("permission", () => {
  it.each(["granted", "denied", "undetermined"])(
    "reads %s",
    async (permission) => {
      const { speech } = createSpeech({ permission });

      expect(await speech.getPermission()).toBe(permission);
    },
  );

  it.each(["granted", "denied"])(
    "returns the answer %s",
    async (permissionAnswer) => {
      const { speech } = createSpeech({ permissionAnswer });

      expect(await speech.requestPermission()).toBe(permissionAnswer);
    },
  );

  it("reads an expired one-time grant as undetermined", async () => {
    const { speech } = createSpeech({
      permission: "denied",
      canAskAgain: true,
    });

    expect(await speech.getPermission()).toBe("undetermined");
  });

  it("remains denied after a denied request, although Android could ask again", async () => {
    const { speech } = createSpeech({
      permissionAnswer: "denied",
      canAskAgain: true,
    });

    await speech.requestPermission();

    expect(await speech.getPermission()).toBe("denied");
  });
});

it("lists the supported locales", async () => {
  const { speech } = createSpeech({ locales: ["de-DE", "ko-KR"] });

  expect(await speech.getSupportedLocales()).toEqual(["de-DE", "ko-KR"]);
});

it.each([
  ["getPermission", "getPermissionsAsync", "undetermined"],
  ["requestPermission", "requestPermissionsAsync", "undetermined"],
  ["getSupportedLocales", "getSupportedLocales", []],
])(
  "%s resolves when the native %s rejects",
  async (methodName, nativeMethodName, expected) => {
    const { recognizer, speech } = createSpeech();
    jest
      .spyOn(recognizer, nativeMethodName)
      .mockRejectedValue(new Error("No context"));

    expect(await speech[methodName]()).toEqual(expected);
  },
);

describe("downloadModel", () => {
  it.each([
    ["download_success", "downloaded"],
    ["download_scheduled", "started"],
    ["opened_dialog", "started"],
    [new Error("error_4"), "failed"],
  ])("maps %p to %s", async (downloadResult, expected) => {
    const { speech } = createSpeech({ downloadResult });

    expect(await speech.downloadModel("ja-JP")).toBe(expected);
  });

  it.each([
    ["is-IS", ANDROID_13],
    ["ja-JP", ANDROID_12],
    ["ja-JP", IOS],
  ])("downloads nothing for %s on %j", async (locale, platform) => {
    const { recognizer, speech } = createSpeech({}, platform);

    expect(await speech.downloadModel(locale)).toBe("unsupported");
    expect(recognizer.downloadedLocales).toEqual([]);
  });
});
