import { readStoredState } from "../../src/redux/persistence/read-stored-state";
import { createStore } from "../../src/redux/store";
import { launchApp } from "../../src/redux/thunks/lifecycle-thunks";
import { sendChatMessage } from "../../src/redux/thunks/message-thunks";
import { startBroadcast } from "../../src/redux/thunks/status-thunks";
import { startTestDevice } from "./test-device";

/** Launches the store with no screens. `options` are those of `startTestDevice`. */
export async function launchStore(options) {
  return launchStoreOnDevice(await startTestDevice(options));
}

export async function launchStoreOnDevice(device) {
  const store = createStore(
    device.services,
    await readStoredState(device.services),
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
    async sendText(text) {
      store.dispatch(sendChatMessage(text, "typed"));
      await device.advanceTime(0);
    },
    /** Resolves to a new store on the same phone. A crash makes no last write. */
    async restart(options) {
      await device.endApp(options, async () => {
        shutDownApp();
        await device.advanceTime(0);
      });
      return launchStoreOnDevice(device);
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
