import { useTranslation } from "react-i18next";

import { MAX_LINE_COUNT } from "../chatbox/protocol";
import { exceedsLineLimit } from "../chatbox/text-layout";
import { InlineMessage } from "./inline-message";

export function LineLimitWarning({ text }) {
  const { t } = useTranslation();
  if (!exceedsLineLimit(text)) {
    return null;
  }
  return (
    <InlineMessage
      tone="warning"
      text={t("text.tooManyLines", { max: MAX_LINE_COUNT })}
    />
  );
}
