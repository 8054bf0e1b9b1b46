import AudioLines from "lucide-react-native/icons/audio-lines";
import MicOff from "lucide-react-native/icons/mic-off";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/services-context";
import { Banner } from "../banner";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";

export function DictationNotice({ dictation }) {
  const { t } = useTranslation();
  const { system } = useServices();

  if (!dictation.isAvailable) {
    return (
      <InlineMessage icon={MicOff} text={t("dictation.errors.unavailable")} />
    );
  }
  if (dictation.phase === "listening") {
    return (
      <Banner tone="danger" icon={AudioLines} text={t("dictation.listening")} />
    );
  }
  const errorCode = dictation.isDenied
    ? "permissionDenied"
    : dictation.errorCode;
  if (!errorCode) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MicOff}
      text={t(`dictation.errors.${errorCode}`)}
    >
      {errorCode === "permissionDenied" && (
        <TextButton
          label={t("dictation.openSystemSettings")}
          onPress={() => system.openSettings()}
        />
      )}
      {errorCode === "modelMissing" && (
        <TextButton
          label={t("dictation.download")}
          onPress={dictation.downloadModel}
        />
      )}
    </Banner>
  );
}
