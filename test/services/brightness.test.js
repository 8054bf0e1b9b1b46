import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { Platform } from "react-native";

import { createLogger } from "../../src/services/logger";
import { createBrightnessService } from "../../src/services/brightness";
import { mockAppState } from "./mock-app-state";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

const NATIVE_DELAY_MS = 10;

let brightness;
let emitStatus;
let screenLevel;

function waitForNativeCall() {
  return new Promise((resolve) => setTimeout(resolve, NATIVE_DELAY_MS));
}

async function getScreenLevel() {
  await waitForNativeCall();
  return screenLevel;
}

async function setScreenLevel(level) {
  await waitForNativeCall();
  screenLevel = level;
}

function setUpBrightness(os) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, "OS", os);
  screenLevel = 0.7;
  getBrightnessAsync.mockImplementation(getScreenLevel);
  setBrightnessAsync.mockImplementation(setScreenLevel);
  restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (os === "android") {
      await setScreenLevel(0.7);
    }
  });
  emitStatus = mockAppState("active");
  brightness = createBrightnessService(createLogger());
}

describe.each(["android", "ios"])("on %s", (os) => {
  beforeEach(() => setUpBrightness(os));

  describe.each([0, 15, 100])("with %i ms between calls", (intervalMs) => {
    it.each([
      [["dim"], 0.01],
      [["restore"], 0.7],
      [["dim", "dim", "restore"], 0.7],
      [["dim", "restore", "dim"], 0.01],
      [["dim", "restore", "dim", "restore"], 0.7],
    ])("%j ends at level %d", async (methodNames, expectedLevel) => {
      for (const methodName of methodNames) {
        brightness[methodName]();
        await jest.advanceTimersByTimeAsync(intervalMs);
      }
      await jest.runAllTimersAsync();

      expect(screenLevel).toBe(expectedLevel);
    });
  });
});

describe("dimmed on iOS", () => {
  async function changeStatus(status) {
    emitStatus(status);
    await jest.runAllTimersAsync();
  }

  async function restoreBrightness() {
    brightness.restore();
    await jest.runAllTimersAsync();
  }

  beforeEach(async () => {
    setUpBrightness("ios");
    brightness.dim();
    await jest.runAllTimersAsync();
  });

  it("restores the level when the app becomes inactive", async () => {
    await changeStatus("inactive");

    expect(screenLevel).toBe(0.7);
  });

  it("dims again on return to the foreground", async () => {
    await changeStatus("background");

    await changeStatus("active");

    expect(screenLevel).toBe(0.01);
  });

  it("restores a level that the player set in another app", async () => {
    await changeStatus("background");
    screenLevel = 0.4;
    await changeStatus("active");

    await restoreBrightness();

    expect(screenLevel).toBe(0.4);
  });

  it("retries a failed restore on the next status change", async () => {
    setBrightnessAsync.mockRejectedValueOnce(new Error("No screen"));
    await restoreBrightness();

    await changeStatus("inactive");

    expect(screenLevel).toBe(0.7);
  });
});
