import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Send from "lucide-react-native/icons/send";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { MessageResult, ResolveState } from "../../constants/states";
import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import {
  deleteSavedLink,
  deleteVideoLink,
} from "../../redux/thunks/delete-thunks";
import { saveLink } from "../../redux/thunks/saved-link-thunks";
import { refillStatusText } from "../../redux/thunks/status-thunks";
import { sendVideoUrl } from "../../redux/thunks/video-thunks";
import { getLinkTitle, shortenUrl } from "../../video/link-title";
import { Row } from "../row";
import { SwipeRow } from "../swipe-row";
import { openLinkNameScreen } from "./open-link-name-screen";

const RESULT_KEYS = {
  [MessageResult.QUEUED]: "history.results.queued",
  [MessageResult.SENT]: "history.results.sent",
  [MessageResult.FAILED]: "video.notSent",
  [MessageResult.REPLACED]: "video.notSent",
};

function LinkRow({
  link,
  extraActions = [],
  details,
  canDelete,
  onRefill,
  onDelete,
  ...rowProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = getLinkTitle(link);

  function fillStatusField() {
    dispatch(refillStatusText(t("video.nowPlaying", { name: title })));
    router.navigate("/status-message");
  }

  return (
    <SwipeRow
      label={[title, ...details].join(", ")}
      accessibilityHint={t("video.refillHint")}
      menuTitle={title}
      actions={[
        {
          label: t("video.send"),
          icon: Send,
          onPress: () => dispatch(sendVideoUrl(link.originalUrl)),
        },
        ...extraActions,
        {
          label: t("video.rename"),
          icon: Pencil,
          onPress: () => openLinkNameScreen(link.id),
        },
        {
          label: t("video.useAsStatus"),
          icon: Radio,
          onPress: fillStatusField,
        },
      ]}
      canDelete={canDelete}
      onPress={() => onRefill(link.originalUrl)}
      onDelete={onDelete}
    >
      <Row
        title={title}
        titleLineCount={1}
        subtitle={details.join(" · ") || null}
        {...rowProps}
      />
    </SwipeRow>
  );
}

export const SavedLinkRow = memo(function SavedLinkRow({ link, onRefill }) {
  const dispatch = useDispatch();
  return (
    <LinkRow
      canDelete
      link={link}
      icon={Bookmark}
      tint="amber"
      details={link.name ? [shortenUrl(link.originalUrl)] : []}
      onRefill={onRefill}
      onDelete={() => dispatch(deleteSavedLink(link.id))}
    />
  );
});

function getDetailKeys({ resolveState, resolvedUrl, result }) {
  if (resolveState === ResolveState.RESOLVING) {
    return ["video.resolveStates.resolving"];
  }
  // A link that was normalized on the phone has a resolved URL but no resolver state.
  const resolveKey =
    resolveState === ResolveState.NONE
      ? resolvedUrl && "cleaned"
      : resolveState;

  return [
    resolveKey && `video.resolveStates.${resolveKey}`,
    RESULT_KEYS[result],
  ].filter(Boolean);
}

export const RecentLinkRow = memo(function RecentLinkRow({ link, onRefill }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimestamp } = useTimestampFormatters();
  const isPending =
    link.resolveState === ResolveState.RESOLVING ||
    link.result === MessageResult.QUEUED;
  const isUnsent =
    !isPending &&
    [MessageResult.FAILED, MessageResult.REPLACED].includes(link.result);
  const saveAction = {
    label: t("video.save"),
    icon: BookmarkPlus,
    onPress: () => openLinkNameScreen(dispatch(saveLink(link.originalUrl))),
  };

  return (
    <LinkRow
      link={link}
      icon={Link}
      tint={isUnsent ? "rose" : "cyan"}
      subtitleColor={isUnsent ? "danger" : "muted"}
      details={[
        formatTimestamp(link.createdAt),
        ...getDetailKeys(link).map((key) => t(key)),
      ]}
      extraActions={[saveAction]}
      canDelete={!isPending}
      onRefill={onRefill}
      onDelete={() => dispatch(deleteVideoLink(link.id))}
    />
  );
});
