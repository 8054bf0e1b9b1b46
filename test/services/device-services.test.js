import { getStringAsync, setStringAsync } from "expo-clipboard";
import { impactAsync, notificationAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, Linking } from "react-native";

import { createStandInServices } from "../../dev/services/create-stand-in-services";
import { createSimulatedConditions } from "../../dev/simulated-conditions";
import { createDeviceServices } from "../../src/services/device-services";
import { startTestDevice } from "../harness/test-device";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule:
    require("../fakes/fake-speech-recognizer").createFakeSpeechRecognizer(),
}));
jest.mock("expo-clipboard");
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-haptics");
jest.mock("expo-localization");

const services = createDeviceServices();

// The stand-ins read the page's port, and listen for its events.
jest.mock("../../dev/server-urls", () => ({}));
window.addEventListener = () => {};

// AsyncStorage has many more methods than the app calls.
const STORAGE_METHODS = ["getItem", "setItem", "removeItem", "getAllKeys"];

/** Returns the type that `candidate` has for each member of the device services. */
function listMemberTypes(candidate) {
  return Object.entries(services).flatMap(([name, service]) => [
    `${name}: ${typeof candidate[name]}`,
    ...(name === "storage" ? STORAGE_METHODS : Object.keys(service)).map(
      (member) => `${name}.${member}: ${typeof candidate[name]?.[member]}`,
    ),
  ]);
}

it("shares its interface with the preview's stand-ins", () => {
  expect(
    listMemberTypes(createStandInServices(createSimulatedConditions())),
  ).toEqual(listMemberTypes(services));
});

it("shares its interface with the test fakes", async () => {
  const device = await startTestDevice();

  expect(listMemberTypes(device.services)).toEqual(listMemberTypes(services));
});

describe("clipboard", () => {
  it("reads the text", async () => {
    getStringAsync.mockResolvedValue("https://video.example/abc");

    expect(await services.clipboard.readText()).toBe(
      "https://video.example/abc",
    );
  });

  it("writes the text", async () => {
    await services.clipboard.writeText("report");

    expect(setStringAsync).toHaveBeenCalledWith("report");
  });

  it("resolves to false when the write rejects", async () => {
    setStringAsync.mockRejectedValue(new Error("Clipboard is unavailable"));

    expect(await services.clipboard.writeText("report")).toBe(false);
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

  it("plays the error pattern for a failure", () => {
    notificationAsync.mockResolvedValue();

    services.haptics.playFailureFeedback();

    expect(notificationAsync).toHaveBeenCalledWith("error");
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
