import { screen } from "@testing-library/react-native";

import { createMessageRecord } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setForeground,
  setSlider,
} from "../harness/render-app";

const RESOLVER_URL = "https://resolver.example/";

let device;

const getStoredSettings = () => device.storage.readSlice("settings");

beforeEach(async () => {
  device = await renderApp({
    stored: {
      messages: { items: [createMessageRecord("hello")] },
      settings: { resolverBaseUrl: RESOLVER_URL },
    },
  });
  await pressButton("Settings");
});

it.each([
  ["Notification sound", { notifySound: false }],
  ["Sound on every status refresh", { notifyOnRefresh: true }],
  ["Live typing", { liveTyping: true }],
  ["Keep screen on in Chat", { keepChatAwake: false }],
  ["Large text in Chat", { largeChatText: true }],
])("stores the switch %j", async (switchName, expectedSettings) => {
  await pressControl("switch", switchName);

  expect(getStoredSettings()).toMatchObject(expectedSettings);
});

it.each([
  ["Language", "Deutsch", { language: "de" }],
  ["Dictation language", "日本語 (JP)", { dictationLocale: "ja-JP" }],
  ["Appearance", "Dark", { appearance: "dark" }],
])(
  "stores the %s choice %j",
  async (pickerName, optionName, expectedSettings) => {
    await pressButton(pickerName);

    await pressControl("radio", optionName);

    expect(getStoredSettings()).toMatchObject(expectedSettings);
  },
);

it("applies a language immediately", async () => {
  await pressButton("Language");

  await pressControl("radio", "日本語");

  expect(screen.getByRole("heading", { name: "設定" })).toBeOnTheScreen();
});

it("stores the default interval", async () => {
  await setSlider("Default refresh interval", 9);
  await advanceTime(1000);

  expect(getStoredSettings().defaultIntervalSec).toBe(9);
});

it("shows the version", () => {
  expect(screen.getByText(/Headnote 1\.2\.3/)).toBeOnTheScreen();
});

describe("the resolver address", () => {
  it("shows an inline error when it is invalid", async () => {
    await fillField("Resolver address", "resolver");

    expect(screen.getByRole("alert")).toHaveTextContent(/starts with http/);
  });

  it.each([
    ["backgrounding", () => setForeground(false)],
    ["a shutdown", restartApp],
  ])("is not stored on %s", async (_title, leaveApp) => {
    await fillField("Resolver address", "https://other.ex");

    await leaveApp();

    expect(getStoredSettings().resolverBaseUrl).toBe(RESOLVER_URL);
  });

  it("is not stored during typing", async () => {
    await fillField("Resolver address", "https://other.ex");
    await advanceTime(5000);

    expect(getStoredSettings().resolverBaseUrl).toBe(RESOLVER_URL);
  });

  it.each([
    [" https://other.example ", "https://other.example/"],
    ["", null],
    ["resolver", RESOLVER_URL],
  ])("entered as %j is stored as %j on Back", async (text, expectedUrl) => {
    await fillField("Resolver address", text);

    await pressButton("Back");

    expect(getStoredSettings().resolverBaseUrl).toBe(expectedUrl);
  });
});

it.each([
  ["Clear", 0],
  ["Cancel", 1],
])(
  "answering %j to Clear all history retains %i messages",
  async (buttonName, expectedCount) => {
    await pressButton("Clear all history");

    await pressButton(buttonName);

    expect(device.storage.readSlice("messages").items).toHaveLength(
      expectedCount,
    );
  },
);

it("shows a failed write", async () => {
  device.storage.setItem = () => Promise.reject(new Error("Disk full"));

  await pressControl("switch", "Live typing");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
});

describe("diagnostics after errors that quote private text", () => {
  beforeEach(async () => {
    const rejectWithPrivateText = () =>
      Promise.reject(new Error(`Failed on "hello" at ${RESOLVER_URL}`));
    device.services.fetch.mockImplementation(rejectWithPrivateText);
    device.storage.setItem = rejectWithPrivateText;
    await pressButton("Test");
    await pressControl("switch", "Live typing");
  });

  it("are not copied before the tap", () => {
    expect(device.services.clipboard.writeText).not.toHaveBeenCalled();
  });

  it("name the version, platform, network and each error", async () => {
    await pressButton("Copy diagnostics");

    expect(device.services.clipboard.writeText.mock.calls[0][0]).toMatch(
      /^Headnote 1\.2\.3\nPlatform: android 34\nNetwork: wifi.*resolver: unreachable.*storage: write headnote:settings/s,
    );
  });

  it("contain no message or resolver address", async () => {
    await pressButton("Copy diagnostics");

    expect(device.services.clipboard.writeText.mock.calls[0][0]).not.toMatch(
      /hello|resolver\.example/,
    );
  });
});
