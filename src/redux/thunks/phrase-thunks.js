import { nanoid } from "@reduxjs/toolkit";

import { joinLines } from "../../chatbox/text-layout";
import { MAX_PHRASE_COUNT } from "../../constants/limits";
import { MessageSource } from "../../constants/states";
import { findTranslation } from "../../lang/phrasebook";
import { selectSecondLanguage } from "../selectors/locale-selectors";
import { phraseAdded, selectPhrases } from "../slices/phrases-slice";
import { toastShown } from "../slices/toast-slice";
import { sendChatMessage } from "./message-thunks";

export function sendPhrase(text) {
  return (dispatch, getState) => {
    const translation = findTranslation(text, selectSecondLanguage(getState()));
    dispatch(
      sendChatMessage(joinLines([text, translation]), MessageSource.TYPED),
    );
  };
}

export function addPhrase(text) {
  return phraseAdded({ id: nanoid(), text });
}

/** Adds a phrase from outside the editor, and reports the outcome. */
export function savePhrase(text) {
  return (dispatch, getState) => {
    const phrases = selectPhrases(getState());
    if (phrases.some((phrase) => phrase.text === text)) {
      dispatch(toastShown({ messageKey: "phrases.duplicate" }));
    } else if (phrases.length >= MAX_PHRASE_COUNT) {
      dispatch(
        toastShown({
          messageKey: "common.listFull",
          values: { max: MAX_PHRASE_COUNT },
          isError: true,
        }),
      );
    } else {
      dispatch(addPhrase(text));
      dispatch(toastShown({ messageKey: "toasts.phraseSaved" }));
    }
  };
}
