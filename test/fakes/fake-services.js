import vm from "node:vm";

import { Platform } from "react-native";

import { createLogger } from "../../src/services/logger";
import { createSpeechService } from "../../src/services/speech";
import { createFakeMdns } from "./fake-mdns";

export const NETWORKS = {
  wifi: {
    type: "wifi",
    isConnected: true,
    ipAddress: "192.168.1.5",
    subnetMask: "255.255.255.0",
  },
  ethernet: {
    type: "ethernet",
    isConnected: true,
    ipAddress: "192.168.1.6",
    subnetMask: "255.255.255.0",
  },
  cellular: {
    type: "cellular",
    isConnected: true,
    ipAddress: null,
    subnetMask: null,
  },
  none: { type: "none", isConnected: false, ipAddress: null, subnetMask: null },
};

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeServices({
  udp,
  storage,
  recognizer,
  networkType = "wifi",
  languageTags = ["en-US"],
  isForeground = true,
  sharedText = null,
}) {
  const network = createObservable(NETWORKS[networkType]);
  const appState = createObservable(isForeground);
  const activeTags = new Set();
  const logger = createLogger();

  return {
    logger,
    mdns: createFakeMdns(Platform.OS === "android"),
    udp,
    storage,
    clock: {
      setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
      clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    },
    network: {
      getState: async () => network.getValue(),
      subscribe: network.subscribe,
      setType: (type) => network.setValue(NETWORKS[type]),
    },
    appState: {
      isForeground: appState.getValue,
      subscribe: appState.subscribe,
      setForeground: appState.setValue,
    },
    speech: createSpeechService(
      recognizer,
      { OS: Platform.OS, Version: 34 },
      logger,
    ),
    // Node's own fetch: the Jest preset's global one sends nothing.
    fetch: jest.fn(vm.runInThisContext("fetch")),
    clipboard: {
      readText: jest.fn(async () => ""),
      writeText: jest.fn(async () => true),
    },
    haptics: { playSendFeedback: jest.fn(), playFailureFeedback: jest.fn() },
    keepAwake: {
      activeTags,
      setActive: (tag, isActive) =>
        isActive ? activeTags.add(tag) : activeTags.delete(tag),
    },
    brightness: { dim: jest.fn(), restore: jest.fn() },
    foregroundService: {
      isSupported: Platform.OS === "android",
      requestNotificationPermission: jest.fn(async () => {}),
      start: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    share: {
      consumeSharedText: jest.fn(() => null).mockReturnValueOnce(sharedText),
    },
    locale: {
      getPreferences: () => ({
        languageTags,
        uses24HourClock: true,
        timeZone: null,
      }),
    },
    system: {
      appVersion: "1.2.3",
      platformName: Platform.OS,
      platformVersion: "34",
      openSettings: jest.fn(),
      setColorScheme: jest.fn(),
    },
  };
}
