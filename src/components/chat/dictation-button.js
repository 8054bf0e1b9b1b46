import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Square from "lucide-react-native/icons/square";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DictationPhase } from "../../constants/states";
import { useDictationLanguageOptions } from "../../hooks/use-dictation-language-options";
import { IconButton } from "../icon-button";
import { SettingDialog } from "../setting-picker";

function LanguageDialog({ onClose }) {
  const options = useDictationLanguageOptions();
  return <SettingDialog {...options} onClose={onClose} />;
}

export function DictationButton({ dictation }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);

  if (dictation.phase === DictationPhase.LISTENING) {
    return (
      <IconButton
        variant="active"
        icon={Square}
        label={t("dictation.stop")}
        onPress={dictation.stop}
      />
    );
  }
  const isUsable = dictation.isAvailable && !dictation.isDenied;
  return (
    <>
      <IconButton
        variant="ghost"
        icon={isUsable ? Mic : MicOff}
        label={t("dictation.start")}
        disabled={!isUsable || dictation.phase === DictationPhase.STARTING}
        actions={[
          { label: t("settings.dictationLanguage"), onPress: openDialog },
        ]}
        onPress={dictation.start}
        onLongPress={openDialog}
      />
      {isDialogOpen && (
        <LanguageDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
