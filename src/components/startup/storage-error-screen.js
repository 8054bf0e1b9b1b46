import { useServices } from "../../contexts/services-context";
import { i18n } from "../../lang/i18n";
import { resolveLanguage } from "../../lang/languages";
import { Button } from "../button";
import { ErrorScreen } from "./error-screen";

export function StorageErrorScreen({ onRetry, onContinue }) {
  // The language setting could not be read, so the phone's language applies.
  const { languageTags } = useServices().locale.getPreferences();
  const t = i18n.getFixedT(resolveLanguage("system", languageTags));
  return (
    <ErrorScreen
      title={t("storage.readFailedTitle")}
      message={t("storage.readFailedText")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button
        variant="secondary"
        label={t("storage.continueWithoutSaving")}
        onPress={onContinue}
      />
    </ErrorScreen>
  );
}
