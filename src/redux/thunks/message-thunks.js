import { nanoid } from "@reduxjs/toolkit";

import { SendKind } from "../../chatbox/send-queue";
import {
  chunkedSendEnded,
  chunkedSendStarted,
  selectIsSendingChunks,
} from "../slices/chunked-send-slice";
import { messagesAdded, messageUpdated } from "../slices/messages-slice";
import { selectIsTimerInChat } from "../slices/status-slice";
import { selectActiveTarget } from "../slices/targets-slice";
import { toastShown } from "../slices/toast-slice";
import {
  deferAutomaticSends,
  deliverMessage,
  enqueueManualSend,
} from "./delivery-thunks";

function createMessage(state, fields) {
  return {
    id: nanoid(),
    sentAt: new Date().toISOString(),
    targetId: selectActiveTarget(state).id,
    result: "queued",
    notify: state.settings.notifySound,
    hasTimerLine: false,
    ...fields,
  };
}

/** Gives `result` to the chunks that are not yet enqueued, and returns their count. */
export function abortChunkedSend(result) {
  return (dispatch, getState) => {
    const { messageIds, currentIndex } = getState().chunkedSend;
    const unsentIds = messageIds.slice(currentIndex + 1);
    unsentIds.forEach((id) => dispatch(messageUpdated({ id, result })));
    dispatch(chunkedSendEnded());
    return unsentIds.length;
  };
}

function interruptChunkedSend(result) {
  return (dispatch, getState) => {
    if (!selectIsSendingChunks(getState())) {
      return;
    }
    const unsentCount = dispatch(abortChunkedSend(result));
    if (unsentCount > 0) {
      dispatch(
        toastShown({ messageKey: "toasts.chunksUnsent", isError: true }),
      );
    }
  };
}

/** `fields` holds `text` and `source`, and may override any other message field. */
export function sendMessage(fields) {
  return (dispatch, getState) => {
    const message = createMessage(getState(), fields);
    dispatch(interruptChunkedSend("replaced"));
    dispatch(messagesAdded([message]));
    return dispatch(deliverMessage(message));
  };
}

export function sendChatMessage(text, source) {
  return (dispatch, getState) => {
    const hasTimerLine = selectIsTimerInChat(getState());
    return dispatch(sendMessage({ text, source, hasTimerLine }));
  };
}

/** Every chunk gets its history row at once, so unsent text survives any interruption. */
export function sendChunks(chunks, source) {
  return (dispatch, getState) => {
    const { notifySound } = getState().settings;
    const messages = chunks.map((text, index) =>
      createMessage(getState(), {
        text,
        source,
        notify: notifySound && index === 0,
      }),
    );
    dispatch(interruptChunkedSend("replaced"));
    dispatch(messagesAdded(messages));
    dispatch(chunkedSendStarted(messages));
  };
}

export function retryMessage({ id, text, source, notify, hasTimerLine }) {
  return (dispatch, getState) => {
    const message = createMessage(getState(), {
      id,
      text,
      source,
      notify,
      hasTimerLine,
    });
    dispatch(interruptChunkedSend("replaced"));
    dispatch(messageUpdated(message));
    return dispatch(deliverMessage(message));
  };
}

export function clearChatbox() {
  return async (dispatch, _getState, { liveTyping }) => {
    liveTyping.cancelUpdate();
    dispatch(interruptChunkedSend("replaced"));
    const outcome = await dispatch(
      enqueueManualSend(SendKind.MESSAGE, () => ({
        text: "",
        sendImmediately: true,
        notify: false,
      })),
    );
    if (outcome === "sent") {
      dispatch(deferAutomaticSends(0));
    }
  };
}

/** Fails whatever the player has waiting, so that it is never posted later. */
export function cancelPendingMessages() {
  return (dispatch, _getState, { sendQueue, liveTyping }) => {
    sendQueue.cancel(SendKind.MESSAGE, SendKind.STATUS_START);
    liveTyping.cancelUpdate();
    dispatch(interruptChunkedSend("failed"));
  };
}
