import { createSlice } from "@reduxjs/toolkit";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { parseMessageText } from "../../chatbox/text";
import { isOversized } from "../../constants/limits";
import { MessageSource, SendKind } from "../../constants/states";
import { joinTranscript } from "../../dictation/join-transcript";
import { historyCleared } from "../shared-actions";
import { entryQueued } from "./chatbox-slice";
import {
  EMPTY_FIELD,
  getFieldText,
  getWrittenText,
  refillFieldText,
  setFieldText,
} from "./field-text";
import { settingsChanged } from "./settings-slice";

const EMPTY_DRAFT = {
  ...EMPTY_FIELD,
  source: MessageSource.TYPED,
  /** The prepared text while live typing applies to this draft, or null. */
  liveText: null,
  editedMessageId: null,
};

function setDraftBeforeEdit(state, text) {
  state.textBeforeEdit = isOversized(text) ? "" : text;
  state.oversizedTextBeforeEdit = isOversized(text) ? text : null;
}

export const draftSlice = createSlice({
  name: "draft",
  initialState: {
    ...EMPTY_DRAFT,
    textBeforeEdit: "",
    oversizedTextBeforeEdit: null,
  },
  reducers: {
    draftTyped(state, { payload: { text, isLiveTypingOn } }) {
      const isNewDraft = getFieldText(state) === "";
      const isLive = isNewDraft
        ? isLiveTypingOn && state.editedMessageId === null
        : state.liveText !== null;
      if (isNewDraft || state.displacedText !== null) {
        state.source = MessageSource.TYPED;
      }
      setFieldText(state, text);
      const message = isLive ? parseMessageText(text) : null;
      state.liveText =
        message?.length <= MAX_MESSAGE_LENGTH ? message.text : null;
    },
    draftRefilled(state, { payload: text }) {
      refillFieldText(state, text);
      state.liveText = null;
      state.editedMessageId = null;
    },
    draftRestored(state, { payload: text }) {
      setFieldText(state, text);
      state.liveText = null;
      state.editedMessageId = null;
    },
    transcriptAppended(state, { payload: transcript }) {
      setFieldText(state, joinTranscript(getFieldText(state), transcript));
      state.source = MessageSource.VOICE;
      state.liveText = null;
    },
    editStarted(state, { payload: { id, text } }) {
      // Text typed during another edit must not displace the draft that it displaced.
      const hasDisplacedDraft =
        state.editedMessageId !== null &&
        selectTextBeforeEdit({ draft: state }) !== "";
      if (getWrittenText(state) !== "" && !hasDisplacedDraft) {
        setDraftBeforeEdit(state, getWrittenText(state));
      }
      Object.assign(state, EMPTY_DRAFT, { editedMessageId: id });
      refillFieldText(state, text);
    },
    draftBeforeEditDiscarded(state) {
      setDraftBeforeEdit(state, "");
    },
    draftCleared(state) {
      Object.assign(state, EMPTY_DRAFT);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(entryQueued, (state, { payload: { entry } }) => {
        if (entry.kind === SendKind.CLEAR) {
          state.liveText = null;
        }
      })
      .addCase(settingsChanged, (state, { payload: changes }) => {
        if (changes.liveTyping === false) {
          state.liveText = null;
        }
      })
      .addCase(historyCleared, (state) => {
        state.editedMessageId = null;
      });
  },
});

export const {
  draftTyped,
  draftRefilled,
  draftRestored,
  transcriptAppended,
  editStarted,
  draftBeforeEditDiscarded,
  draftCleared,
} = draftSlice.actions;

export const selectDraftText = (state) => getFieldText(state.draft);

export const selectDraftSource = ({ draft }) =>
  draft.displacedText === null ? draft.source : MessageSource.TYPED;

export const selectEditedMessageId = (state) => state.draft.editedMessageId;

/** The draft that an edit displaced, or "". */
export function selectTextBeforeEdit({ draft }) {
  return draft.oversizedTextBeforeEdit ?? draft.textBeforeEdit;
}

/** Whether live typing, if it is on, applies to the next keystroke. */
export const selectIsDraftLive = ({ draft }) =>
  draft.liveText !== null ||
  (getFieldText(draft) === "" && draft.editedMessageId === null);
