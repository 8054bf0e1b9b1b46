import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectMessages } from "../../redux/slices/messages-slice";
import { resolveCanceled } from "../../redux/slices/video-form-slice";
import { selectIsResolving } from "../../redux/slices/video-links-slice";
import { Banner } from "../banner";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";

const RESULT_TONES = {
  queued: "muted",
  sent: "success",
  failed: "danger",
  replaced: "warning",
};
const NO_RESOLVER_NOTICES = ["cleaned", "unchanged"];

export function VideoSendResult() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isResolving = useSelector(selectIsResolving);
  const { notice, messageId } = useSelector((state) => state.videoForm);
  const result = useSelector(
    (state) => selectMessages(state).find(({ id }) => id === messageId)?.result,
  );

  if (isResolving) {
    return (
      <Banner tone="accent" text={t("video.resolving")}>
        <TextButton
          label={t("common.cancel")}
          onPress={() => dispatch(resolveCanceled())}
        />
      </Banner>
    );
  }
  if (!result) {
    return <InlineMessage text={t("video.hint")} />;
  }
  // Every notice but "offline" describes a link that was sent.
  const isNoticeShown = notice && (result === "sent" || notice === "offline");
  const hasNoResolver = NO_RESOLVER_NOTICES.includes(notice);
  return (
    <View className="gap-2">
      <InlineMessage
        tone={RESULT_TONES[result]}
        text={t(`video.results.${result}`)}
      />
      {isNoticeShown && (
        <InlineMessage
          tone={notice === "cleaned" ? "muted" : "warning"}
          text={t(`video.notices.${notice}`)}
        />
      )}
      {hasNoResolver && (
        <TextButton
          label={t("video.addResolver")}
          onPress={() => router.navigate("/settings")}
        />
      )}
    </View>
  );
}
