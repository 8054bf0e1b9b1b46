import { nanoid } from "@reduxjs/toolkit";

import { selectPhrases } from "../selectors/phrase-selectors";
import { phraseAdded, phrasesCustomized } from "../slices/phrases-slice";
import { toastDismissed } from "../slices/toast-slice";
import { sendChatMessage } from "./message-thunks";

export function sendPhrase(text) {
  return (dispatch, _getState, { services }) => {
    dispatch(sendChatMessage(text, "typed"));
    services.haptics.playSendFeedback();
  };
}

/** Dispatches `editAction` after turning the default phrases into stored ones. */
export function editPhrases(editAction) {
  return (dispatch, getState) => {
    dispatch(phrasesCustomized(selectPhrases(getState())));
    dispatch(editAction);
  };
}

export function addPhrase(text) {
  return (dispatch) => {
    // An Undo of an earlier deletion could now exceed MAX_PHRASE_COUNT.
    dispatch(toastDismissed());
    dispatch(editPhrases(phraseAdded({ id: nanoid(), text })));
  };
}
