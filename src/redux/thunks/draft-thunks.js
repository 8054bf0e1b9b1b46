import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import {
  parseMessageText,
  prepareText,
  truncateStart,
} from "../../chatbox/text";
import { liveTextCanceled, liveTextChanged } from "../slices/chatbox-slice";
import {
  draftCleared,
  draftReplaced,
  draftTyped,
  selectDraftText,
  selectIsDraftLive,
} from "../slices/draft-slice";
import { toastShown } from "../slices/toast-slice";
import { sendChatMessage, sendChunks } from "./message-thunks";

export function typeDraft(text) {
  return (dispatch, getState, { typingIndicator }) => {
    dispatch(draftTyped(text));
    if (selectIsDraftLive(getState())) {
      const liveText = truncateStart(prepareText(text), MAX_MESSAGE_LENGTH);
      dispatch(liveTextChanged({ text: liveText, nowMs: performance.now() }));
    }
    if (text === "") {
      typingIndicator.hideIfShown();
    } else {
      typingIndicator.handleKeystroke();
    }
  };
}

function clearSentDraft() {
  return (dispatch, _getState, { services, typingIndicator }) => {
    dispatch(liveTextCanceled());
    typingIndicator.hide();
    services.haptics.playSendFeedback();
    dispatch(draftCleared());
  };
}

export function sendDraft() {
  return (dispatch, getState) => {
    const { text, error } = parseMessageText(selectDraftText(getState()));
    // The return key reaches here even while the Send button is disabled.
    if (error === null) {
      dispatch(sendChatMessage(text, getState().draft.source));
      dispatch(clearSentDraft());
    }
  };
}

export function sendDraftChunks(chunks) {
  return (dispatch, getState) => {
    dispatch(sendChunks(chunks, getState().draft.source));
    dispatch(clearSentDraft());
  };
}

export function refillDraft(text) {
  return (dispatch, getState) => {
    const previousDraft = {
      text: selectDraftText(getState()),
      source: getState().draft.source,
    };
    dispatch(draftReplaced({ text, source: "typed" }));
    if (previousDraft.text !== "" && previousDraft.text !== text) {
      dispatch(
        toastShown({
          messageKey: "toasts.draftReplaced",
          undoAction: draftReplaced(previousDraft),
        }),
      );
    }
  };
}
