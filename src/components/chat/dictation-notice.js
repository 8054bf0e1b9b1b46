import AudioLines from "lucide-react-native/icons/audio-lines";
import MicOff from "lucide-react-native/icons/mic-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DictationPhase } from "../../constants/states";
import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

function ErrorBanner({ errorCode, onDownload, onDismiss }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Banner
      tone="warning"
      icon={MicOff}
      text={t(`dictation.errors.${errorCode}`)}
    >
      {errorCode === "permissionDenied" && (
        <TextButton
          label={t("dictation.openSystemSettings")}
          onPress={system.openSettings}
        />
      )}
      {errorCode === "modelMissing" && (
        <TextButton label={t("dictation.download")} onPress={onDownload} />
      )}
      <TextButton isGuarded label={t("common.dismiss")} onPress={onDismiss} />
    </Banner>
  );
}

function DenialBanner() {
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    !isDismissed && (
      <ErrorBanner
        errorCode="permissionDenied"
        onDismiss={() => setIsDismissed(true)}
      />
    )
  );
}

/** Availability is constant for a device, so this dismissal is stored. */
function UnavailableBanner() {
  const [isDismissed, setIsDismissed] = useSetting("isDictationHintDismissed");
  return (
    !isDismissed && (
      <ErrorBanner
        errorCode="unavailable"
        onDismiss={() => setIsDismissed(true)}
      />
    )
  );
}

export function DictationNotice({ dictation }) {
  const { t } = useTranslation();
  if (!dictation.isAvailable) {
    return <UnavailableBanner />;
  }
  if (dictation.isDenied) {
    return <DenialBanner />;
  }
  if (dictation.phase === DictationPhase.LISTENING) {
    return (
      <Banner tone="danger" icon={AudioLines} text={t("dictation.listening")} />
    );
  }
  return (
    dictation.errorCode && (
      <ErrorBanner
        errorCode={dictation.errorCode}
        onDownload={dictation.downloadModel}
        onDismiss={dictation.dismissError}
      />
    )
  );
}
