import { AppState } from "react-native";

/** Resets the preset's AppState mock, and returns a function that emits a status. */
export function mockAppState(initialStatus) {
  AppState.currentState = initialStatus;
  AppState.addEventListener.mockClear();

  return function emitStatus(status) {
    AppState.currentState = status;
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(status);
    }
  };
}
