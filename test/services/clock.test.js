import { NativeModules } from "react-native";

import { createClockService } from "../../src/services/clock";

const nativeModule = NativeModules.RNBackgroundTimer;

let clock;
let callback;
let timeoutId;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, "setTimeout").mockReturnValue(0);
  clock = createClockService();
  callback = jest.fn();
  timeoutId = clock.setTimeout(callback, 1500);
});

afterEach(() => jest.restoreAllMocks());

it("fires while setTimeout is frozen", () => {
  jest.advanceTimersByTime(1500);

  expect(callback).toHaveBeenCalledTimes(1);
});

it("does not fire a cleared timer", () => {
  clock.clearTimeout(timeoutId);
  jest.advanceTimersByTime(1500);

  expect(callback).not.toHaveBeenCalled();
});

it("holds the wake lock while any timer is pending", () => {
  clock.setTimeout(callback, 2000);
  jest.advanceTimersByTime(1500);

  expect(nativeModule.isWakeLockHeld).toBe(true);
});

it.each([
  ["fires", () => jest.advanceTimersByTime(1500)],
  ["is cleared", () => clock.clearTimeout(timeoutId)],
])("releases the wake lock when the last timer %s", (_title, endTimer) => {
  endTimer();

  expect(nativeModule.isWakeLockHeld).toBe(false);
});
