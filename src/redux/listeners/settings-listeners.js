import { i18n } from "../../lang/i18n";
import { getDefaultPhrases } from "../../lang/phrasebook";
import { selectLanguage } from "../selectors/locale-selectors";
import { defaultPhrasesTranslated } from "../slices/phrases-slice";
import { starterStatusesTranslated } from "../slices/saved-statuses-slice";
import { watchSelector } from "./listener-patterns";

const selectAppearance = (state) => state.settings.appearance;

function getStarterStatuses(language) {
  const texts = i18n.getResource(
    language,
    "translation",
    "savedStatuses.starters",
  );
  // The player did not write these, so none rotates until it is selected.
  return Object.entries(texts).map(([id, text]) => ({
    id,
    text,
    isInRotation: false,
  }));
}

export function addSettingsListeners(listeners) {
  watchSelector(listeners, selectLanguage, (language, { dispatch }) => {
    i18n.changeLanguage(language);
    dispatch(defaultPhrasesTranslated(getDefaultPhrases(language)));
    dispatch(starterStatusesTranslated(getStarterStatuses(language)));
  });

  // Themes what the system draws, such as the keyboard and the navigation bar.
  watchSelector(listeners, selectAppearance, (appearance, { extra }) => {
    extra.services.system.setColorScheme(appearance);
  });
}
