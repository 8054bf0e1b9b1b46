import { parseMessageText } from "../../chatbox/text";
import { selectLastMessage } from "../selectors/chatbox-selectors";
import {
  draftBeforeEditDiscarded,
  draftCleared,
  draftRefilled,
  draftRestored,
  draftTyped,
  editStarted,
  selectDraftSource,
  selectDraftText,
  selectEditedMessageId,
  selectTextBeforeEdit,
} from "../slices/draft-slice";
import { sendChunks } from "./chunk-thunks";
import { editMessage, sendChatMessage } from "./message-thunks";
import { createRefillThunk } from "./undo-thunks";

export function typeDraft(text) {
  return (dispatch, getState, { typingIndicator }) => {
    dispatch(
      draftTyped({ text, isLiveTypingOn: getState().settings.liveTyping }),
    );
    if (text === "") {
      typingIndicator.hideIfShown();
    } else {
      typingIndicator.handleKeystroke();
    }
  };
}

function clearSentDraft() {
  return (dispatch, _getState, { typingIndicator }) => {
    typingIndicator.hide();
    dispatch(draftCleared());
  };
}

export function sendDraft() {
  return (dispatch, getState) => {
    const state = getState();
    const { text, error } = parseMessageText(selectDraftText(state));
    // The return key reaches here even while the Send button is disabled.
    if (error !== null) {
      return;
    }
    const editedId = selectEditedMessageId(state);
    const isAccepted = dispatch(
      editedId
        ? editMessage(editedId, text)
        : sendChatMessage(text, selectDraftSource(state)),
    );
    if (isAccepted) {
      dispatch(clearSentDraft());
    }
  };
}

export function sendDraftChunks(chunks) {
  return (dispatch, getState) => {
    dispatch(sendChunks(chunks, selectDraftSource(getState())));
    dispatch(clearSentDraft());
  };
}

export const refillDraft = createRefillThunk({
  selectField: (state) => state.draft,
  createRefillAction: draftRefilled,
  createRestoreAction: draftRestored,
  messageKey: "toasts.draftReplaced",
});

export function editLastMessage() {
  return (dispatch, getState) => {
    const { id, text } = selectLastMessage(getState());
    if (id !== selectEditedMessageId(getState())) {
      dispatch(editStarted({ id, text }));
    }
  };
}

export function restoreDraftBeforeEdit() {
  return (dispatch, getState) => {
    const text = selectTextBeforeEdit(getState());
    // The refill offers Undo for any text that was written since.
    dispatch(refillDraft(text));
    dispatch(draftRestored(text));
    dispatch(draftBeforeEditDiscarded());
  };
}
