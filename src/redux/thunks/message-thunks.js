import { nanoid } from "@reduxjs/toolkit";

import { getReplacedEntries } from "../../chatbox/outbox";
import { MAX_OUTBOX_LENGTH } from "../../constants/limits";
import { MessageSource, SendKind } from "../../constants/states";
import { selectLastMessage } from "../selectors/chatbox-selectors";
import {
  entriesCanceled,
  entryQueued,
  selectOutbox,
} from "../slices/chatbox-slice";
import { selectMessage } from "../slices/messages-slice";
import { settingsChanged } from "../slices/settings-slice";
import { selectIsTimerInChat } from "../slices/status-slice";
import { selectActiveTarget } from "../slices/targets-slice";
import { toastShown } from "../slices/toast-slice";

const KINDS_BY_SOURCE = {
  [MessageSource.TYPED]: SendKind.MESSAGE,
  [MessageSource.VOICE]: SendKind.MESSAGE,
  [MessageSource.STATUS]: SendKind.STATUS_START,
  [MessageSource.VIDEO]: SendKind.LINK,
};

/** Returns the fields that every outbox entry and chunk has, overridden by `fields`. */
export function createEntry(state, fields) {
  return {
    id: nanoid(),
    text: "",
    sentAt: new Date().toISOString(),
    targetId: selectActiveTarget(state).id,
    notify: false,
    hasTimerLine: false,
    ...fields,
  };
}

/** Returns whether the outbox has capacity, and tells the player if it has none. */
export function checkOutboxCapacity() {
  return (dispatch, getState, { services }) => {
    if (selectOutbox(getState()).length < MAX_OUTBOX_LENGTH) {
      return true;
    }
    dispatch(
      toastShown({
        messageKey: "toasts.outboxFull",
        values: { max: MAX_OUTBOX_LENGTH },
        isError: true,
      }),
    );
    services.haptics.playFailureFeedback();
    return false;
  };
}

/** Returns whether the entry was accepted. */
export function queueEntry(fields) {
  return (dispatch, getState) => {
    const state = getState();
    const entry = createEntry(state, { expiresAtMs: Infinity, ...fields });
    const replacedEntries = getReplacedEntries(
      selectOutbox(state),
      entry,
      state.settings.stackMessages,
    );
    if (replacedEntries.length === 0 && !dispatch(checkOutboxCapacity())) {
      return false;
    }
    dispatch(entryQueued({ entry, replacedEntries }));
    return true;
  };
}

/** `fields` holds `text` and `source`, and may override any other entry field. */
export function sendMessage(fields) {
  return (dispatch, getState) => {
    const notify =
      getState().settings.notifySound && fields.source !== MessageSource.VIDEO;
    return dispatch(
      queueEntry({ kind: KINDS_BY_SOURCE[fields.source], notify, ...fields }),
    );
  };
}

export function sendChatMessage(text, source) {
  return (dispatch, getState) =>
    dispatch(
      sendMessage({
        text,
        source,
        hasTimerLine: selectIsTimerInChat(getState()),
      }),
    );
}

/** Sends a history row's text as a new message of its kind. */
export function repeatMessage({ text, source, hasTimerLine }) {
  return KINDS_BY_SOURCE[source] === SendKind.MESSAGE
    ? sendChatMessage(text, source)
    : sendMessage({ text, source, hasTimerLine });
}

export function repeatLastMessage() {
  return (dispatch, getState) =>
    dispatch(repeatMessage(selectLastMessage(getState())));
}

export function retryMessage({ id, text, source, hasTimerLine }) {
  return sendMessage({ id, text, source, hasTimerLine });
}

export function editMessage(editedId, text) {
  return (dispatch, getState) => {
    // The row can be deleted during the edit.
    const { source = MessageSource.TYPED, hasTimerLine = false } =
      selectMessage(getState(), editedId) ?? {};
    return dispatch(
      sendMessage({
        editedId,
        text,
        source,
        hasTimerLine,
        notify: false,
        waitsInOrder: true,
      }),
    );
  };
}

export function enableStackingAndRetry(messageId) {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ stackMessages: true }));
    dispatch(retryMessage(selectMessage(getState(), messageId)));
  };
}

export function clearChatbox() {
  return queueEntry({ kind: SendKind.CLEAR });
}

/** Marks the waiting entries that match `predicate` as failed, so that none is sent later. */
export function cancelEntries(predicate = () => true) {
  return (dispatch, getState) => {
    const entries = selectOutbox(getState()).filter(predicate);
    if (entries.length > 0) {
      dispatch(entriesCanceled(entries));
    }
  };
}
