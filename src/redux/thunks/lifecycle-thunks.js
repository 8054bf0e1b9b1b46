import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  appShutDown,
} from "../shared-actions";
import { gameQueryRequested } from "../slices/connection-slice";
import { networkChanged, selectIsForeground } from "../slices/device-slice";
import { cancelEntries } from "./message-thunks";
import { fillVideoForm } from "./video-field-thunks";

async function readDeviceState(services) {
  const network = await services.network.getState();
  return {
    network,
    locale: services.locale.getPreferences(),
    isForeground: services.appState.isForeground(),
  };
}

function receiveSharedText() {
  return (dispatch, _getState, { services }) => {
    const sharedText = services.share.consumeSharedText();
    if (sharedText !== null) {
      dispatch(fillVideoForm(sharedText));
    }
  };
}

function enterForeground() {
  return async (dispatch, _getState, { services }) => {
    // A send in the background binds a socket, which iOS can since have reclaimed.
    services.udp.discardSocket();
    dispatch(receiveSharedText());
    // iOS reports no network changes in the background. Resuming on the stale
    // state could send a refresh over mobile data.
    const deviceState = await readDeviceState(services);
    if (deviceState.isForeground) {
      dispatch(appForegrounded(deviceState));
      dispatch(gameQueryRequested());
    }
  };
}

function enterBackground() {
  return (dispatch, getState, { services, typingIndicator }) => {
    // Otherwise a shutdown in the background would rewrite lastForegroundAt.
    if (selectIsForeground(getState())) {
      typingIndicator.hideIfShown();
      services.udp.discardSocket();
      dispatch(appBackgrounded());
    }
  };
}

/** Connects the store to the device. Resolves to a function that stops all sending. */
export function launchApp() {
  return async (dispatch, _getState, { services }) => {
    dispatch(appLaunched(await readDeviceState(services)));
    dispatch(receiveSharedText());

    const unsubscribeNetwork = services.network.subscribe((network) =>
      dispatch(networkChanged(network)),
    );
    const unsubscribeAppState = services.appState.subscribe((isForeground) =>
      dispatch(isForeground ? enterForeground() : enterBackground()),
    );

    return function shutDownApp() {
      unsubscribeNetwork();
      unsubscribeAppState();
      services.foregroundService.stop();
      dispatch(cancelEntries());
      dispatch(enterBackground());
      dispatch(appShutDown());
    };
  };
}
