import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";

import { IconButton } from "../icon-button";

export function DictationButton({ dictation }) {
  const { t } = useTranslation();
  if (dictation.phase === "listening") {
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
    <IconButton
      variant="outlined"
      icon={isUsable ? Mic : MicOff}
      label={t("dictation.start")}
      disabled={!isUsable || dictation.phase === "starting"}
      onPress={dictation.start}
    />
  );
}
