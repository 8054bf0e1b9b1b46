import { connectionReset } from "../slices/connection-slice";
import { selectIsWifiOn, selectNetwork } from "../slices/device-slice";
import { selectActiveAddress } from "../slices/targets-slice";
import { cancelPendingMessages } from "../thunks/message-thunks";
import { probeActiveTarget } from "../thunks/packet-thunks";
import { stopBroadcast } from "../thunks/status-thunks";
import { watchSelector } from "./listener-patterns";

export function addConnectionListeners(listeners) {
  watchSelector(listeners, selectNetwork, (_network, { extra }) => {
    extra.services.udp.discardSocket();
  });

  watchSelector(listeners, selectActiveAddress, (address, { dispatch }) => {
    dispatch(cancelPendingMessages());
    dispatch(connectionReset());
    if (address === null) {
      dispatch(stopBroadcast());
    }
  });

  watchSelector(
    listeners,
    selectIsWifiOn,
    (isWifiOn, { dispatch, getState }) => {
      if (isWifiOn && getState().connection.status !== "ready") {
        dispatch(probeActiveTarget());
      }
    },
  );
}
