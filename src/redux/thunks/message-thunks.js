import { nanoid } from "@reduxjs/toolkit";

import { MessageSource, SendKind } from "../../constants/states";
import {
  entriesCanceled,
  entriesQueued,
  liveTextCanceled,
  selectWaitingEntries,
} from "../slices/chatbox-slice";
import { selectIsTimerInChat } from "../slices/status-slice";
import { selectActiveTarget } from "../slices/targets-slice";

const KINDS_BY_SOURCE = {
  [MessageSource.STATUS]: SendKind.STATUS_START,
  [MessageSource.VIDEO]: SendKind.LINK,
};

function queueEntries(fieldsList) {
  return (dispatch, getState) => {
    const state = getState();
    const entries = fieldsList.map((fields) => ({
      id: nanoid(),
      kind: KINDS_BY_SOURCE[fields.source] ?? SendKind.MESSAGE,
      sentAt: new Date().toISOString(),
      targetId: selectActiveTarget(state).id,
      notify: state.settings.notifySound,
      hasTimerLine: false,
      ...fields,
    }));
    dispatch(
      entriesQueued({ entries, replacedEntries: selectWaitingEntries(state) }),
    );
  };
}

/** `fields` holds `text` and `source`, and may override any other message field. */
export function sendMessage(fields) {
  return queueEntries([fields]);
}

export function sendChatMessage(text, source) {
  return (dispatch, getState) => {
    const hasTimerLine = selectIsTimerInChat(getState());
    dispatch(sendMessage({ text, source, hasTimerLine }));
  };
}

export function sendChunks(chunks, source) {
  return (dispatch, getState) => {
    const { notifySound } = getState().settings;
    dispatch(
      queueEntries(
        chunks.map((text, index) => ({
          kind: SendKind.CHUNK,
          text,
          source,
          notify: notifySound && index === 0,
        })),
      ),
    );
  };
}

export function retryMessage({ id, text, source, notify, hasTimerLine }) {
  return sendMessage({ id, text, source, notify, hasTimerLine });
}

export function clearChatbox() {
  return (dispatch) => {
    dispatch(liveTextCanceled());
    dispatch(sendMessage({ kind: SendKind.CLEAR, text: "", notify: false }));
  };
}

/** Marks every waiting entry as failed, so that none is posted later. */
export function cancelPendingMessages() {
  return (dispatch, getState) => {
    dispatch(liveTextCanceled());
    dispatch(entriesCanceled(selectWaitingEntries(getState())));
  };
}
