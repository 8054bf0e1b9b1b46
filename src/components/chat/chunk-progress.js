import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { cancelPendingMessages } from "../../redux/thunks/message-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function ChunkProgress() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chunkCount = useSelector((state) => state.chatbox.chunkCount);
  const unsentCount = useSelector((state) => state.chatbox.unsentChunks.length);
  if (unsentCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      text={t("chat.chunkProgress", {
        current: chunkCount - unsentCount,
        total: chunkCount,
      })}
    >
      <TextButton
        label={t("common.cancel")}
        onPress={() => dispatch(cancelPendingMessages())}
      />
    </Banner>
  );
}
