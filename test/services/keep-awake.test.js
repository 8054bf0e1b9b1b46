import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createLogger } from "../../src/services/logger";
import { createKeepAwakeService } from "../../src/services/keep-awake";

jest.mock("expo-keep-awake");

let keepAwake;
let isWindowFlagSet;

// Models the Android module, which changes the flag only for its first and last tag.
beforeEach(() => {
  const nativeTags = new Set();
  isWindowFlagSet = false;
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (nativeTags.size === 0) {
      isWindowFlagSet = true;
    }
    nativeTags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (nativeTags.delete(tag) && nativeTags.size === 0) {
      isWindowFlagSet = false;
    }
  });
  keepAwake = createKeepAwakeService(createLogger());
  keepAwake.setActive("broadcast", true);
});

it("keeps the screen on while any tag is active", () => {
  keepAwake.setActive("chat", false);

  expect(isWindowFlagSet).toBe(true);
});

it("releases the screen with the last tag", () => {
  keepAwake.setActive("broadcast", false);

  expect(isWindowFlagSet).toBe(false);
});

it("flags the new window after Android re-creates the activity", () => {
  isWindowFlagSet = false;

  keepAwake.setActive("broadcast", true);

  expect(isWindowFlagSet).toBe(true);
});
