import {
  CHATBOX_INPUT_ADDRESS,
  CHATBOX_TYPING_ADDRESS,
} from "../../chatbox/protocol";
import { convertToVisualOrder } from "../../chatbox/right-to-left";
import { MessageResult } from "../../constants/states";
import { sendFailed, sendSucceeded } from "../slices/connection-slice";
import { selectIsWifiOn } from "../slices/device-slice";
import {
  selectActiveAddress,
  selectActiveTarget,
} from "../slices/targets-slice";

/** Every packet passes through here, so none can leave over mobile data. */
function sendPacket(oscAddress, args) {
  return async (_dispatch, getState, { sendOsc }) => {
    if (!selectIsWifiOn(getState())) {
      throw new Error(`${oscAddress} was not sent because Wi-Fi is off`);
    }
    await sendOsc(selectActiveTarget(getState()), oscAddress, args);
  };
}

/** Updates the connection state, and resolves to "sent" or "failed". */
function sendTrackedPacket(oscAddress, args) {
  return async (dispatch, getState) => {
    const targetAddress = selectActiveAddress(getState());

    function reportIfTargetIsActive(action) {
      if (selectActiveAddress(getState()) === targetAddress) {
        dispatch(action);
      }
    }

    try {
      await dispatch(sendPacket(oscAddress, args));
    } catch (error) {
      const isProbeError = oscAddress === CHATBOX_TYPING_ADDRESS;
      reportIfTargetIsActive(
        sendFailed({ errorMessage: error.message, isProbeError }),
      );
      return MessageResult.FAILED;
    }
    reportIfTargetIsActive(sendSucceeded());
    return MessageResult.SENT;
  };
}

/** Called only by the send queue. */
export function sendChatboxInput({ text, sendImmediately, notify }) {
  return sendTrackedPacket(CHATBOX_INPUT_ADDRESS, [
    sendImmediately ? convertToVisualOrder(text) : text,
    sendImmediately,
    notify,
  ]);
}

export function probeActiveTarget() {
  return async (dispatch, getState) => {
    if (selectActiveTarget(getState()) && selectIsWifiOn(getState())) {
      await dispatch(sendTrackedPacket(CHATBOX_TYPING_ADDRESS, [false]));
    }
  };
}

/**
 * The result is not tracked: the packet carries no text, and its success must
 * not hide the failure of the message just before it.
 */
export function sendTypingState(isTyping) {
  return (dispatch) =>
    dispatch(sendPacket(CHATBOX_TYPING_ADDRESS, [isTyping])).catch(() => {});
}
