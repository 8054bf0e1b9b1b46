import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { MessageResult } from "../../constants/states";
import { resolveCanceled } from "../../redux/slices/video-form-slice";
import {
  selectIsResolving,
  selectVideoLinks,
} from "../../redux/slices/video-links-slice";
import { isCleartextUrl } from "../../video/parse-http-url";
import { Banner } from "../banner";
import { LinkHoldBanner } from "../banners/link-hold-banner";
import { TextButton } from "../text-button";

const NO_RESOLVER_NOTICES = ["cleaned", "unchanged"];

function SentBanner({ url, notice }) {
  const { t } = useTranslation();

  const hasNoResolver = NO_RESOLVER_NOTICES.includes(notice);
  const isWarning = isCleartextUrl(url) || (notice !== null && !hasNoResolver);
  const sentences = [
    t("video.sent"),
    notice && t(`video.notices.${notice}`),
    isCleartextUrl(url) && t("video.cleartextWarning"),
  ];
  return (
    <LinkHoldBanner
      tone={isWarning ? "warning" : "success"}
      icon={isWarning ? TriangleAlert : CircleCheck}
      sentences={sentences}
    >
      {hasNoResolver && (
        <TextButton
          label={t("video.addResolver")}
          onPress={() => router.navigate("/settings")}
        />
      )}
    </LinkHoldBanner>
  );
}

/** The one notice of a send. For a link that was not sent, that is the toast. */
export function VideoSendNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isResolving = useSelector(selectIsResolving);
  const sentLink = useSelector((state) => state.videoForm.sentLink);
  const result = useSelector(
    (state) =>
      selectVideoLinks(state).find(({ id }) => id === sentLink?.id)?.result,
  );

  if (isResolving) {
    return (
      <Banner tone="accent" text={t("video.resolving")}>
        <TextButton
          isGuarded
          label={t("common.cancel")}
          onPress={() => dispatch(resolveCanceled())}
        />
      </Banner>
    );
  }
  if (result === MessageResult.QUEUED) {
    return <Banner tone="accent" text={t("video.queued")} />;
  }
  return result === MessageResult.SENT ? (
    <SentBanner {...sentLink} />
  ) : (
    <LinkHoldBanner />
  );
}
