import Link from "lucide-react-native/icons/link";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { deleteVideoLink } from "../../redux/thunks/delete-thunks";
import { Row } from "../row";
import { SwipeRow } from "../swipe-row";

const STATE_TINTS = {
  none: "cyan",
  resolving: "amber",
  cleaned: "violet",
  resolved: "green",
  failed: "rose",
};

export const VideoLinkRow = memo(function VideoLinkRow({ link, onRefill }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimestamp } = useTimestampFormatters();
  const { id, originalUrl, resolvedUrl, resolveState, createdAt } = link;

  // A link that was normalized on the phone has a resolved URL but no resolver state.
  const displayedState =
    resolveState === "none" && resolvedUrl ? "cleaned" : resolveState;
  const title = originalUrl.replace(/^https?:\/\/(www\.)?/i, "");
  const details = [formatTimestamp(createdAt)];
  if (displayedState !== "none") {
    details.push(t(`video.resolveStates.${displayedState}`));
  }

  return (
    <SwipeRow
      label={[title, ...details].join(", ")}
      hint={t("video.refillHint")}
      canDelete={resolveState !== "resolving"}
      onPress={() => onRefill(originalUrl)}
      onDelete={() => dispatch(deleteVideoLink(id))}
    >
      <Row
        icon={Link}
        tint={STATE_TINTS[displayedState]}
        title={title}
        titleLineCount={1}
        subtitle={details.join(" · ")}
      />
    </SwipeRow>
  );
});
