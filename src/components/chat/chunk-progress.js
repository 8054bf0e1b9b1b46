import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useAnnouncement } from "../../hooks/use-announcement";
import {
  chunkedSendPaused,
  chunkedSendResumed,
  nextChunkRequested,
  selectChunkedSend,
} from "../../redux/slices/chatbox-slice";
import { cancelChunkedSend } from "../../redux/thunks/chunk-thunks";
import { AppText } from "../app-text";
import { IconButton } from "../icon-button";
import { TextButton } from "../text-button";

function ProgressCard({ chunks, sentCount, isPaused }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const progressText = isPaused
    ? t("chat.chunksPaused", { current: sentCount, total: chunks.length })
    : t("chat.chunkProgress", {
        current: Math.max(sentCount, 1),
        total: chunks.length,
      });
  useAnnouncement(progressText);

  return (
    <View className="my-1 rounded-2xl bg-surface pb-2.5 pl-4 pr-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <AppText
          variant="control"
          color={isPaused ? "warning" : "foreground"}
          className="grow basis-[96px] py-0.5"
        >
          {progressText}
        </AppText>
        <View className="max-w-full flex-row flex-wrap justify-end gap-x-3">
          <TextButton
            isGuarded
            icon={isPaused ? Play : Pause}
            label={isPaused ? t("chat.resume") : t("chat.pause")}
            onPress={() =>
              dispatch(isPaused ? chunkedSendResumed() : chunkedSendPaused())
            }
          />
          <TextButton
            isGuarded
            icon={SkipForward}
            label={t("chat.next")}
            accessibleName={t("chat.nextChunk")}
            disabled={sentCount === chunks.length}
            onPress={() => dispatch(nextChunkRequested())}
          />
          <IconButton
            isGuarded
            variant="plain"
            icon={X}
            label={t("common.cancel")}
            onPress={() => dispatch(cancelChunkedSend())}
          />
        </View>
      </View>
      <View className="flex-row gap-1 pr-3">
        {chunks.map(({ id }, index) => (
          <View
            key={id}
            className={`h-1 flex-1 rounded-full ${index < sentCount ? "bg-primary" : "bg-border"}`}
          />
        ))}
      </View>
    </View>
  );
}

export function ChunkProgress() {
  const chunkedSend = useSelector(selectChunkedSend);
  return chunkedSend && <ProgressCard {...chunkedSend} />;
}
