import { NativeModules } from "react-native";

import { createFakeTimerNativeModule } from "../fakes/fake-timer-native-module";
import { createFakeUdpNativeModule } from "../fakes/fake-udp-native-module";

// These libraries read their native module once, when they are imported.

NativeModules.UdpSockets = createFakeUdpNativeModule();

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

NativeModules.RNBackgroundActions = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

NativeModules.RNBackgroundTimer = createFakeTimerNativeModule();

NativeModules.KeyboardController = {
  getConstants: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
