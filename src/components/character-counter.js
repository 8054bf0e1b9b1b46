import { useTranslation } from "react-i18next";

import { MAX_MESSAGE_LENGTH } from "../chatbox/protocol";
import { AppText } from "./app-text";

export function CharacterCounter({ length }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      color={length > MAX_MESSAGE_LENGTH ? "danger" : "muted"}
    >
      {t("text.counter", { length, max: MAX_MESSAGE_LENGTH })}
    </AppText>
  );
}
