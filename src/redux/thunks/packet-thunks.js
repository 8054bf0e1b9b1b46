import { CHATBOX_TYPING_ADDRESS } from "../../chatbox/protocol";
import { ConnectionStatus } from "../../constants/states";
import {
  gameQueryRequested,
  sendFailed,
  sendSucceeded,
} from "../slices/connection-slice";
import { selectHasLocalNetwork } from "../slices/device-slice";
import {
  selectActiveAddress,
  selectActiveTarget,
} from "../slices/targets-slice";

/**
 * Every OSC packet passes through here, so none can leave over mobile data.
 * Resolves to the error, or to null.
 */
function sendPacket(oscAddress, args) {
  return async (_dispatch, getState, { sendOsc, services }) => {
    try {
      if (!selectHasLocalNetwork(getState())) {
        throw new Error(`${oscAddress} was not sent: no local network`);
      }
      await sendOsc(selectActiveTarget(getState()), oscAddress, args);
      return null;
    } catch (error) {
      services.logger.logError("osc", error.message);
      return error;
    }
  };
}

/** Updates the connection state, and resolves to whether the packet was sent. */
export function sendTrackedPacket(oscAddress, args) {
  return async (dispatch, getState) => {
    const targetAddress = selectActiveAddress(getState());
    const error = await dispatch(sendPacket(oscAddress, args));
    if (selectActiveAddress(getState()) === targetAddress) {
      if (error) {
        dispatch(
          sendFailed({
            errorMessage: error.message,
            isProbeError: oscAddress === CHATBOX_TYPING_ADDRESS,
          }),
        );
      } else if (getState().connection.status !== ConnectionStatus.READY) {
        dispatch(sendSucceeded());
      }
    }
    return error === null;
  };
}

export function probeActiveTarget() {
  return (dispatch, getState) => {
    if (selectActiveTarget(getState()) && selectHasLocalNetwork(getState())) {
      dispatch(sendTrackedPacket(CHATBOX_TYPING_ADDRESS, [false]));
      dispatch(gameQueryRequested());
    }
  };
}

/**
 * The result is not tracked: the packet carries no text, and its success must
 * not hide the failure of the message just before it.
 */
export function sendTypingState(isTyping) {
  return sendPacket(CHATBOX_TYPING_ADDRESS, [isTyping]);
}
