import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { MAX_LINE_COUNT } from "../../chatbox/protocol";
import { TextError } from "../../chatbox/text";
import { MAX_CHUNK_COUNT } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import {
  selectDraftSplit,
  selectDraftTimerLine,
  selectMeasuredDraft,
} from "../../redux/selectors/draft-selectors";
import { InlineMessage } from "../inline-message";

/** Shows the most important fact about the draft's length, if there is one. */
export function DraftLengthNotice() {
  const { t } = useTranslation();
  const isOversized = useSelector(
    (state) => selectMeasuredDraft(state).error === TextError.OVERSIZED,
  );
  const hasTooManyLines = useSelector(
    (state) => selectMeasuredDraft(state).hasTooManyLines,
  );
  const timerLine = useSelector(selectDraftTimerLine);
  const isTimerOmitted = useSelector(
    (state) => timerLine !== "" && selectMeasuredDraft(state).isTimerOmitted,
  );
  const split = useSelector(selectDraftSplit);

  function getMessageProps() {
    if (isOversized) {
      return { tone: "danger", text: getOversizedMessage(t) };
    }
    if (split?.excessLength > 0) {
      return {
        tone: "danger",
        text: t("chat.tooLongForChunks", {
          max: MAX_CHUNK_COUNT,
          excess: split.excessLength,
        }),
      };
    }
    if (split) {
      return {
        tone: "danger",
        text: t("chat.tooLong", { total: split.chunks.length }),
      };
    }
    if (hasTooManyLines) {
      return {
        tone: "warning",
        text: t("text.tooManyLines", { max: MAX_LINE_COUNT }),
      };
    }
    if (timerLine !== "") {
      return {
        icon: Timer,
        text: isTimerOmitted
          ? t("chat.timerOmitted")
          : t("chat.timerAppended", { timerLine }),
      };
    }
    return null;
  }

  const messageProps = getMessageProps();
  return messageProps && <InlineMessage {...messageProps} className="py-1.5" />;
}
