import { getStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, Linking } from "react-native";

import { createDeviceServices } from "../../src/services/device-services";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule:
    require("../fakes/fake-speech-recognizer").createFakeSpeechRecognizer(),
}));
jest.mock("expo-clipboard");
jest.mock("expo-haptics");
jest.mock("expo-localization");

const services = createDeviceServices();

it("has an adapter for each device capability", () => {
  expect(Object.keys(services)).toEqual([
    "appState",
    "brightness",
    "clipboard",
    "clock",
    "fetch",
    "foregroundService",
    "haptics",
    "keepAwake",
    "locale",
    "logger",
    "mdns",
    "network",
    "share",
    "speech",
    "storage",
    "system",
    "udp",
  ]);
});

describe("clipboard", () => {
  it("reads the text", async () => {
    getStringAsync.mockResolvedValue("https://video.example/abc");

    expect(await services.clipboard.readText()).toBe(
      "https://video.example/abc",
    );
  });

  it("resolves to empty text when the read rejects", async () => {
    getStringAsync.mockRejectedValue(new Error("Clipboard is unavailable"));

    expect(await services.clipboard.readText()).toBe("");
  });
});

describe("haptics", () => {
  it("plays a light impact for a send", () => {
    impactAsync.mockResolvedValue();

    services.haptics.playSendFeedback();

    expect(impactAsync).toHaveBeenCalledWith("light");
  });
});

describe("locale", () => {
  it("returns the languages, clock format and time zone", () => {
    getLocales.mockReturnValue([
      { languageTag: "ja-JP" },
      { languageTag: "en-US" },
    ]);
    getCalendars.mockReturnValue([
      { uses24hourClock: true, timeZone: "Asia/Tokyo" },
    ]);

    expect(services.locale.getPreferences()).toEqual({
      languageTags: ["ja-JP", "en-US"],
      uses24HourClock: true,
      timeZone: "Asia/Tokyo",
    });
  });
});

describe("system", () => {
  it("opens the app's system settings", () => {
    Linking.openSettings.mockResolvedValue();

    services.system.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["system", "unspecified"],
    ["light", "light"],
    ["dark", "dark"],
  ])("sets the color scheme %s as %s", (colorScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    services.system.setColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });
});
