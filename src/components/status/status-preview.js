import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import {
  selectIsFieldPreviewed,
  selectStatusPreview,
} from "../../redux/selectors/status-selectors";
import { selectIsRotating } from "../../redux/slices/saved-statuses-slice";
import { AppText } from "../app-text";
import { BubbleCard, ChatboxBubble } from "../chatbox-bubble";

export function StatusPreview() {
  const { t } = useTranslation();
  const { text } = useSelector(selectStatusPreview);
  const { isStarted } = useBroadcastActivity();
  const isFieldPreviewed = useSelector(selectIsFieldPreviewed);
  const isRotating = useSelector(selectIsRotating);
  const hasUnsentEdit = isStarted && isFieldPreviewed;

  function getCaption() {
    if (hasUnsentEdit) {
      return t("status.notSentYet");
    }
    return isRotating && !isFieldPreviewed
      ? t("status.nextInRotation")
      : t("status.previewCaption");
  }

  return (
    <BubbleCard className="py-2">
      <ChatboxBubble text={text} placeholder={t("status.previewEmpty")} />
      <AppText
        variant="caption"
        color={hasUnsentEdit ? "warning" : "muted"}
        className="text-center"
      >
        {getCaption()}
      </AppText>
    </BubbleCard>
  );
}
