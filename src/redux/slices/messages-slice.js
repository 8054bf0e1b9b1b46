import { createSlice } from "@reduxjs/toolkit";

import { MAX_MESSAGE_COUNT } from "../../constants/limits";
import { appLaunched, historyCleared } from "../shared-actions";
import { removeItem, restoreItem, updateItem } from "./list-reducers";

export const messagesSlice = createSlice({
  name: "messages",
  initialState: { items: [] },
  reducers: {
    /** Payload: messages in send order. `items` is newest first. */
    messagesAdded(state, { payload: messages }) {
      state.items = [...messages]
        .reverse()
        .concat(state.items)
        .slice(0, MAX_MESSAGE_COUNT);
    },
    messageUpdated: updateItem,
    messageRemoved: removeItem,
    messageRestored(state, action) {
      restoreItem(state, action);
      state.items.splice(MAX_MESSAGE_COUNT);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(appLaunched, (state) => {
        for (const message of state.items) {
          if (message.result === "queued") {
            message.result = "failed";
          }
        }
      })
      .addCase(historyCleared, (state) => {
        state.items = [];
      });
  },
});

export const {
  messagesAdded,
  messageUpdated,
  messageRemoved,
  messageRestored,
} = messagesSlice.actions;

export const selectMessages = (state) => state.messages.items;
