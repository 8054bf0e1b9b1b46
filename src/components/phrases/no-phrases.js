import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../empty-state";

export function NoPhrases() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MessageCircle}
      title={t("phrases.emptyTitle")}
      hint={t("phrases.emptyHint")}
    />
  );
}
