import { ConnectionStatus } from "../../constants/states";
import { activeAddressChanged } from "../shared-actions";
import { chunkedSendPaused } from "../slices/chatbox-slice";
import { gameQueryRequested } from "../slices/connection-slice";
import { selectLocalNetwork } from "../slices/device-slice";
import { selectActiveAddress } from "../slices/targets-slice";
import { cancelEntries } from "../thunks/message-thunks";
import { probeActiveTarget } from "../thunks/packet-thunks";
import { stopBroadcast } from "../thunks/status-thunks";
import { watchSelector } from "./listener-patterns";

export function addConnectionListeners(listeners) {
  watchSelector(listeners, selectActiveAddress, (address, { dispatch }) => {
    dispatch(cancelEntries());
    if (address === null) {
      dispatch(stopBroadcast());
    }
    dispatch(activeAddressChanged(address));
  });

  watchSelector(
    listeners,
    selectLocalNetwork,
    (network, { dispatch, getState, extra }) => {
      extra.services.udp.discardSocket();
      if (network === null) {
        dispatch(chunkedSendPaused());
      }
      const needsProbe =
        network !== null &&
        getState().connection.status !== ConnectionStatus.READY;
      dispatch(needsProbe ? probeActiveTarget() : gameQueryRequested());
    },
  );
}
