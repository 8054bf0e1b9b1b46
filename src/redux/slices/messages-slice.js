import { createSlice } from "@reduxjs/toolkit";

import { MAX_MESSAGE_COUNT } from "../../constants/limits";
import { MessageResult } from "../../constants/states";
import { appLaunched, historyCleared } from "../shared-actions";
import {
  entriesCanceled,
  entriesQueued,
  inputFailed,
  inputSent,
} from "./chatbox-slice";
import { removeItem, restoreItem, updateItem } from "./list-reducers";

function setResults(state, entries, result) {
  entries.forEach(({ id }) => updateItem(state, { payload: { id, result } }));
}

export const messagesSlice = createSlice({
  name: "messages",
  initialState: { items: [] },
  reducers: {
    messageRemoved: removeItem,
    messageRestored(state, action) {
      restoreItem(state, action);
      state.items.splice(MAX_MESSAGE_COUNT);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(entriesQueued, (state, { payload }) => {
        setResults(state, payload.replacedEntries, MessageResult.REPLACED);
        for (const { kind, ...fields } of payload.entries) {
          const row = { ...fields, result: MessageResult.QUEUED };
          if (state.items.some(({ id }) => id === row.id)) {
            updateItem(state, { payload: row });
          } else if (row.source) {
            state.items.unshift(row);
          }
        }
        state.items.splice(MAX_MESSAGE_COUNT);
      })
      .addCase(entriesCanceled, (state, { payload: entries }) => {
        setResults(state, entries, MessageResult.FAILED);
      })
      .addCase(inputSent, (state, { payload: { send } }) => {
        setResults(state, [send], MessageResult.SENT);
      })
      .addCase(inputFailed, (state, { payload: { send, unsentChunks } }) => {
        setResults(state, [send, ...unsentChunks], MessageResult.FAILED);
      })
      .addCase(appLaunched, (state) => {
        for (const message of state.items) {
          if (message.result === MessageResult.QUEUED) {
            message.result = MessageResult.FAILED;
          }
        }
      })
      .addCase(historyCleared, (state) => {
        state.items = [];
      });
  },
});

export const { messageRemoved, messageRestored } = messagesSlice.actions;

export const selectMessages = (state) => state.messages.items;
