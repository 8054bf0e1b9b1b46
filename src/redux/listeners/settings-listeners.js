import { i18n } from "../../lang/i18n";
import { selectLanguage } from "../selectors/locale-selectors";
import { watchSelector } from "./listener-patterns";

const selectAppearance = (state) => state.settings.appearance;

export function addSettingsListeners(listeners) {
  watchSelector(listeners, selectLanguage, (language) =>
    i18n.changeLanguage(language),
  );

  // Themes what the system draws, such as the keyboard and the navigation bar.
  watchSelector(listeners, selectAppearance, (appearance, { extra }) => {
    extra.services.system.setColorScheme(appearance);
  });
}
