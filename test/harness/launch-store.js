import { readStoredState } from "../../src/redux/persistence/read-stored-state";
import { createStore } from "../../src/redux/store";
import { launchApp } from "../../src/redux/thunks/lifecycle-thunks";
import { startBroadcast } from "../../src/redux/thunks/status-thunks";
import { startTestDevice } from "./test-device";

/** Launches the store with no screens. `options` are those of `startTestDevice`. */
export async function launchStore(options) {
  const device = await startTestDevice(options);
  const store = createStore(
    device.services,
    await readStoredState(device.storage),
  );
  const shutDownApp = await store.dispatch(launchApp());
  await device.advanceTime(0);

  return {
    ...device,
    shutDownApp,
    getState: store.getState,
    async dispatch(action) {
      store.dispatch(action);
      await device.advanceTime(0);
    },
    async setNetworkType(type) {
      device.services.network.setType(type);
      await device.advanceTime(0);
    },
    async setForeground(isForeground) {
      device.services.appState.setForeground(isForeground);
      await device.advanceTime(0);
    },
    /** Returns `[text, result]` for each history row, oldest first. */
    getHistory: () =>
      store
        .getState()
        .messages.items.map(({ text, result }) => [text, result])
        .reverse(),
  };
}

/** Launches the store and starts broadcasting "AFK". */
export async function launchBroadcast({ status, ...otherSlices } = {}) {
  const app = await launchStore({
    stored: { status: { text: "AFK", ...status }, ...otherSlices },
  });
  await app.dispatch(startBroadcast());
  return app;
}
