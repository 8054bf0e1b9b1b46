import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { Platform } from "react-native";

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

/** Ends the app as a crash would, with no last write, and launches it again. */
export async function restartApp({ downtimeMs = 0 } = {}) {
  const { entries } = currentDevice.storage;
  const entriesAtExit = new Map(entries);
  await runAndSettle(() => screen.unmount());
  entriesAtExit.forEach((value, key) => entries.set(key, value));
  jest.setSystemTime(Date.now() + downtimeMs);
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

/** Reports a completed swipe. The gesture itself is tested in the browser. */
export function swipeRow(name) {
  return runAndSettle(() => fireEvent(getButton(name), "swipeableWillOpen"));
}

export function setSlider(name, value) {
  return runAndSettle(() =>
    fireEvent(getField(name).findByType(Slider), "valueChange", value),
  );
}
