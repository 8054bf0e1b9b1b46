import AsyncStorage from "@react-native-async-storage/async-storage";

import packageJson from "../../package.json";
import { createLogger } from "../../src/services/logger";
import { createAppStateStandIn } from "./app-state";
import { fetchThroughRelay } from "./fetch";
import { createMdnsStandIn } from "./mdns";
import { createNetworkStandIn } from "./network";
import { createSpeechStandIn } from "./speech";
import { createUdpStandIn } from "./udp";

function getLocalePreferences() {
  return {
    // Chromium in the POSIX locale reports "en-US@posix", which Intl rejects.
    languageTags: navigator.languages.map((tag) => tag.split("@")[0]),
    uses24HourClock: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

/** The browser's counterpart of createDeviceServices(). */
export function createStandInServices(conditions) {
  const logger = createLogger();
  return {
    logger,
    mdns: createMdnsStandIn(conditions.gameNotFound, logger),
    udp: createUdpStandIn(conditions.sendFailure),
    network: createNetworkStandIn(conditions.wifiOff),
    appState: createAppStateStandIn(conditions.background),
    speech: createSpeechStandIn(conditions.microphoneDenied),
    clock: {
      setTimeout: (callback, delayMs) =>
        setTimeout(callback, Math.ceil(delayMs)),
      clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    },
    storage: AsyncStorage,
    fetch: fetchThroughRelay,
    // A denied paste gives an empty string, as on iOS.
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ""),
      writeText: (text) =>
        navigator.clipboard.writeText(text).then(
          () => true,
          () => false,
        ),
    },
    locale: { getPreferences: getLocalePreferences },

    // These capabilities have no effect in a browser.
    haptics: { playSendFeedback() {}, playFailureFeedback() {} },
    keepAwake: { setActive() {} },
    brightness: { dim() {}, restore() {} },
    foregroundService: {
      isSupported: true,
      async requestNotificationPermission() {},
      async start() {},
      async stop() {},
    },
    share: { consumeSharedText: () => null },
    system: {
      appVersion: packageJson.version,
      platformName: "browser",
      platformVersion: "preview",
      openSettings() {},
      setColorScheme() {},
    },
  };
}
