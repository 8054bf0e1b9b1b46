import { createSelector } from "@reduxjs/toolkit";

import { i18n } from "../../lang/i18n";
import { selectLanguage } from "./locale-selectors";

const DEFAULT_PHRASE_IDS = ["hi", "yes", "no", "thankYou", "beRightBack"];

const selectDefaultPhrases = createSelector([selectLanguage], (language) =>
  DEFAULT_PHRASE_IDS.map((id) => ({
    id,
    text: i18n.t(`phrases.defaults.${id}`, { lng: language }),
  })),
);

export const selectPhrases = (state) =>
  state.phrases.isCustomized
    ? state.phrases.items
    : selectDefaultPhrases(state);
