import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { Platform } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { AppRoot } from "../../src/app-root";
import { startTestDevice } from "./test-device";

let currentDevice;

export function advanceTime(durationMs) {
  return act(() => currentDevice.advanceTime(durationMs));
}

/** Runs `action`, then lets promises, renders and packets settle. No time passes. */
export async function runAndSettle(action) {
  // Not awaited: a handler's promise can depend on fake time passing.
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

/** Renders the real routes on `device`, and counts React commits in `device.commitCount`. */
export async function renderRoutes(device, initialUrl = "/") {
  currentDevice = device;
  device.commitCount = 0;

  function countCommit() {
    device.commitCount += 1;
  }

  function TestRoot({ children }) {
    return (
      <Profiler id="app" onRender={countCommit}>
        <AppRoot services={device.services}>{children}</AppRoot>
      </Profiler>
    );
  }

  renderRouter("./app", { wrapper: TestRoot, initialUrl });
  // Launching takes one round each for fonts, storage, the store and the routes.
  for (let round = 0; round < 4; round += 1) {
    await advanceTime(0);
  }
}

/** `options` are those of `startTestDevice`, and `url`, the route to open. */
export async function renderApp({ url, ...options } = {}) {
  const device = await startTestDevice(options);
  await renderRoutes(device, url);
  return device;
}

/** Ends the app and launches it again. `options` are `downtimeMs` and `isCrash`. */
export async function restartApp(options) {
  await currentDevice.endApp(options, () =>
    runAndSettle(() => screen.unmount()),
  );
  await renderRoutes(currentDevice);
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getTab(name) {
  return screen.getByRole(Platform.OS === "ios" ? "button" : "tab", { name });
}

export function openTab(name) {
  return runAndSettle(() => fireEvent.press(getTab(name)));
}

export function getField(name) {
  return screen.getByLabelText(name);
}

export function pressControl(role, name) {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function fillField(name, text) {
  return runAndSettle(() => fireEvent.changeText(getField(name), text));
}

export async function sendText(text) {
  await fillField("Message", text);
  await pressButton("Send");
}

export async function sendLink(text) {
  await fillField("Video link", text);
  await pressButton("Send to popup");
}

export function setNetworkType(type) {
  return runAndSettle(() => currentDevice.services.network.setType(type));
}

export function setForeground(isForeground) {
  return runAndSettle(() =>
    currentDevice.services.appState.setForeground(isForeground),
  );
}

export function swipeRow(name, distance = -200) {
  let detector = getButton(name);
  while (detector.type !== GestureDetector) {
    detector = detector.parent;
  }
  return runAndSettle(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: distance },
    ]),
  );
}

export function longPressButton(name) {
  return runAndSettle(() => fireEvent(getButton(name), "longPress"));
}

export function runAccessibilityAction(buttonName, actionLabel) {
  const button = getButton(buttonName);
  const { name } = button.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return runAndSettle(() =>
    fireEvent(button, "accessibilityAction", {
      nativeEvent: { actionName: name },
    }),
  );
}

/** Lets the double tap guard of the last press expire. */
export function waitForTapGuard() {
  return advanceTime(400);
}

export function setSlider(name, value) {
  return runAndSettle(() =>
    fireEvent(getField(name).findByType(Slider), "valueChange", value),
  );
}

export function getHistoryRowNames() {
  return screen
    .queryAllByHintText("Puts this text in the message box")
    .map((row) => row.props.accessibilityLabel);
}

export function getHeadings() {
  return screen.getAllByRole("heading").map(({ props }) => props.children);
}
