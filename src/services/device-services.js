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
import { createNetworkService } from "./network";
import { createShareService } from "./share";
import { createSpeechService } from "./speech";
import { createSystemService } from "./system";
import { createUdpService } from "./udp";

/** Call once: the adapters keep their native listeners until the process ends. */
export function createDeviceServices() {
  const appState = createAppStateService();
  return {
    appState,
    brightness: createBrightnessService(),
    clipboard: createClipboardService(),
    clock: createClockService(),
    fetch,
    foregroundService: createForegroundService(appState),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    locale: createLocaleService(),
    network: createNetworkService(),
    share: createShareService(),
    speech: createSpeechService(ExpoSpeechRecognitionModule, Platform),
    storage: AsyncStorage,
    system: createSystemService(),
    udp: createUdpService(),
  };
}
