import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import { createShareService } from "../../src/services/share";

jest.mock("expo-sharing", () => ({
  clearSharedPayloads: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const { consumeSharedText } = createShareService();

function shareText(value, os) {
  jest.replaceProperty(Platform, "OS", os);
  getSharedPayloads
    .mockClear()
    .mockReturnValue([{ value, shareType: "text", mimeType: "text/plain" }]);
  clearSharedPayloads.mockImplementation(() =>
    getSharedPayloads.mockReturnValue([]),
  );
}

it("returns the shared text on Android", () => {
  shareText("Watch https://video.example/abc", "android");

  expect(consumeSharedText()).toBe("Watch https://video.example/abc");
});

it("returns null once the text is consumed", () => {
  shareText("https://video.example/abc", "android");

  consumeSharedText();

  expect(consumeSharedText()).toBeNull();
});

it("returns null on iOS without a native call", () => {
  shareText("https://video.example/abc", "ios");

  expect(consumeSharedText()).toBeNull();
  expect(getSharedPayloads).not.toHaveBeenCalled();
});
