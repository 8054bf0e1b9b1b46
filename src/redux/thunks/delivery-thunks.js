import { SendKind } from "../../chatbox/send-queue";
import { composeChatText, composeStatusText } from "../../chatbox/status-text";
import { getDisplayDurationMs } from "../../chatbox/text-layout";
import { selectTimerLine } from "../selectors/status-selectors";
import { selectIsWifiOn } from "../slices/device-slice";
import { messageUpdated } from "../slices/messages-slice";
import { toastShown } from "../slices/toast-slice";
import { videoDeferralStarted } from "../slices/video-form-slice";

function composeMessageInput(state, { text, source, notify, hasTimerLine }) {
  const timerLine = selectTimerLine(state, Date.now(), hasTimerLine);
  const composeText = source === "status" ? composeStatusText : composeChatText;
  return {
    text: composeText(text, timerLine),
    sendImmediately: source !== "video",
    notify,
  };
}

/** Enqueues a manual send, shows a toast if it is lost, and resolves to its outcome. */
export function enqueueManualSend(kind, composeInput) {
  return async (dispatch, getState, { sendQueue }) => {
    const outcome = selectIsWifiOn(getState())
      ? await sendQueue.enqueue(kind, composeInput)
      : "failed";
    if (outcome === "failed") {
      const messageKey = selectIsWifiOn(getState())
        ? "toasts.sendFailed"
        : "toasts.noWifi";
      dispatch(toastShown({ messageKey, isError: true }));
    }
    if (outcome === "canceled" && kind === SendKind.MESSAGE) {
      dispatch(
        toastShown({ messageKey: "toasts.sendCanceled", isError: true }),
      );
    }
    return outcome;
  };
}

/** Keeps automatic sends from replacing the text in the chatbox for `delayMs`. */
export function deferAutomaticSends(delayMs) {
  return (_dispatch, _getState, { broadcastScheduler, liveTyping }) => {
    broadcastScheduler.deferRefresh(delayMs);
    liveTyping.deferUpdate(delayMs);
  };
}

/** Sends a message that has a queued history row, and resolves to its result. */
export function deliverMessage(message) {
  return async (dispatch, getState) => {
    const { id, source, text } = message;
    const kind = source === "status" ? SendKind.STATUS_START : SendKind.MESSAGE;
    const outcome = await dispatch(
      enqueueManualSend(kind, () => composeMessageInput(getState(), message)),
    );
    const result = outcome === "canceled" ? "failed" : outcome;
    dispatch(messageUpdated({ id, result }));

    if (result === "replaced") {
      dispatch(toastShown({ messageKey: "toasts.messageReplaced" }));
    } else if (result === "sent" && source === "video") {
      dispatch(videoDeferralStarted());
    } else if (result === "sent") {
      // A refresh repeats a status, so a status needs no time to be read.
      dispatch(
        deferAutomaticSends(
          source === "status" ? 0 : getDisplayDurationMs(text),
        ),
      );
    }
    return result;
  };
}
