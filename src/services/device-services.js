import AsyncStorage from "@react-native-async-storage/async-storage";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { fetch } from "expo/fetch";
import { Platform } from "react-native";

import { createAppStateService } from "./app-state";
import { createBrightnessService } from "./brightness";
import { createClipboardService } from "./clipboard";
import { createClockService } from "./clock";
import { createForegroundService } from "./foreground-service";
import { createHapticsService } from "./haptics";
import { createKeepAwakeService } from "./keep-awake";
import { createLocaleService } from "./locale";
import { createLogger } from "./logger";
import { createMdnsService } from "./mdns";
import { createNetworkService } from "./network";
import { createShareService } from "./share";
import { createSpeechService } from "./speech";
import { createSystemService } from "./system";
import { createUdpService } from "./udp";

/** Call once: the adapters keep their native listeners until the process ends. */
export function createDeviceServices() {
  const appState = createAppStateService();
  const clock = createClockService();
  const logger = createLogger();
  return {
    appState,
    brightness: createBrightnessService(logger),
    clipboard: createClipboardService(logger),
    clock,
    fetch,
    foregroundService: createForegroundService(appState, logger),
    haptics: createHapticsService(logger),
    keepAwake: createKeepAwakeService(logger),
    locale: createLocaleService(),
    logger,
    mdns: createMdnsService(logger),
    network: createNetworkService(logger),
    share: createShareService(),
    speech: createSpeechService(ExpoSpeechRecognitionModule, Platform, logger),
    storage: AsyncStorage,
    system: createSystemService(logger),
    udp: createUdpService(clock),
  };
}
