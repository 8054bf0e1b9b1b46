import { createSelector, createSlice, current } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { MAX_MESSAGE_COUNT } from "../../constants/limits";
import { MessageResult } from "../../constants/states";
import { appLaunched, historyCleared } from "../shared-actions";
import {
  chunkedSendCanceled,
  chunkedSendStarted,
  inputSent,
} from "./chatbox-slice";
import { addEntryResultMatchers } from "./entry-results";
import { createListReducers } from "./list-reducers";

const initialState = {
  /** Newest first. */
  items: [],
  /** Edits that are waiting. One gets its own row only if it is not sent. */
  pendingEdits: [],
};

const { removeItem, restoreItem } = createListReducers({
  maxCount: MAX_MESSAGE_COUNT,
  getKey: ({ id }) => id,
  evictsOldest: true,
});

function createRow(
  { id, text, source, sentAt, targetId, notify, hasTimerLine, isChunk },
  result,
) {
  return {
    id,
    text,
    source,
    sentAt,
    targetId,
    result,
    notify,
    hasTimerLine,
    isChunk,
  };
}

// These helpers read a snapshot, because Immer drafts every row that is read.

function hasRow(state, id) {
  return current(state).items.some((row) => row.id === id);
}

function prependRow(state, fields, result) {
  const otherRows = current(state).items.filter(({ id }) => id !== fields.id);
  state.items = [createRow(fields, result), ...otherRows].slice(
    0,
    MAX_MESSAGE_COUNT,
  );
}

function updateRow(state, id, changes) {
  state.items = current(state).items.map((row) =>
    row.id === id ? { ...row, ...changes } : row,
  );
}

function setEditResult(state, edit, result) {
  state.pendingEdits = state.pendingEdits.filter(({ id }) => id !== edit.id);
  if (result === MessageResult.QUEUED) {
    state.pendingEdits.push(createRow(edit, result));
  } else if (result !== MessageResult.SENT) {
    prependRow(state, edit, result);
  } else if (hasRow(state, edit.editedId)) {
    updateRow(state, edit.editedId, { text: edit.text });
  } else {
    prependRow(state, { ...edit, id: edit.editedId }, result);
  }
}

function setEntryResult(state, entry, result) {
  // Clear and the connection test have no source, and no row.
  if (!entry.source) {
    return;
  }
  if (entry.editedId) {
    setEditResult(state, entry, result);
  } else if (result === MessageResult.QUEUED) {
    prependRow(state, entry, result);
  } else {
    updateRow(state, entry.id, { result });
  }
}

function addUnsentChunks(state, { payload: { unsentChunks } }) {
  unsentChunks.forEach((chunk) =>
    prependRow(state, chunk, MessageResult.REPLACED),
  );
}

export const messagesSlice = createSlice({
  name: "messages",
  initialState,
  reducers: { messageRemoved: removeItem, messageRestored: restoreItem },
  extraReducers(builder) {
    builder
      .addCase(inputSent, (state, { payload: { send, timestamp } }) => {
        if (send.chunk && !send.isRepeat) {
          prependRow(
            state,
            { ...send.chunk, sentAt: timestamp },
            MessageResult.SENT,
          );
        }
      })
      .addCase(chunkedSendStarted, addUnsentChunks)
      .addCase(chunkedSendCanceled, addUnsentChunks)
      .addCase(appLaunched, (state) => {
        const { items, pendingEdits } = current(state);
        items
          .filter(({ result }) => result === MessageResult.QUEUED)
          .forEach(({ id }) =>
            updateRow(state, id, { result: MessageResult.FAILED }),
          );
        pendingEdits.forEach((edit) =>
          setEditResult(state, edit, MessageResult.FAILED),
        );
      })
      .addCase(historyCleared, () => initialState);
    addEntryResultMatchers(builder, setEntryResult);
  },
});

export const { messageRemoved, messageRestored } = messagesSlice.actions;

export const selectMessages = (state) => state.messages.items;

/** Keeps its identity when only a row's fields change. */
export const selectMessageIds = createSelector(
  [selectMessages],
  (messages) => messages.map(({ id }) => id),
  {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

const selectMessagesById = createSelector(
  [selectMessages],
  (messages) => new Map(messages.map((message) => [message.id, message])),
);

export const selectMessage = (state, id) => selectMessagesById(state).get(id);
