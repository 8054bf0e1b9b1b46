import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { cancelPendingMessages } from "../../redux/thunks/message-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function ChunkProgress() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { messageIds, currentIndex } = useSelector(
    (state) => state.chunkedSend,
  );
  if (messageIds.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      text={t("chat.chunkProgress", {
        current: currentIndex + 1,
        total: messageIds.length,
      })}
    >
      <TextButton
        label={t("common.cancel")}
        onPress={() => dispatch(cancelPendingMessages())}
      />
    </Banner>
  );
}
