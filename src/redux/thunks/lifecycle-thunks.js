import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
} from "../shared-actions";
import {
  foregroundServiceChanged,
  networkChanged,
} from "../slices/device-slice";
import { cancelPendingMessages } from "./message-thunks";
import { fillVideoForm } from "./video-thunks";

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
    dispatch(receiveSharedText());
    // iOS reports no network changes in the background. Resuming on the stale
    // state could send a refresh over mobile data.
    const deviceState = await readDeviceState(services);
    if (deviceState.isForeground) {
      dispatch(appForegrounded(deviceState));
    }
  };
}

function enterBackground() {
  return (dispatch, _getState, { services, typingIndicator }) => {
    typingIndicator.hideIfShown();
    dispatch(cancelPendingMessages());
    dispatch(appBackgrounded());
    services.udp.discardSocket();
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
      dispatch(foregroundServiceChanged("stopped"));
      dispatch(enterBackground());
    };
  };
}
