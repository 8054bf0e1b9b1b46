import Layers from "lucide-react-native/icons/layers";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { splitIntoChunks } from "../../chatbox/chunks";
import { MAX_CHUNK_COUNT } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import { sendDraftChunks } from "../../redux/thunks/draft-thunks";
import { Button } from "../button";
import { InlineMessage } from "../inline-message";
import { LineLimitWarning } from "../line-limit-warning";

/** `text` and `error` are as `parseMessageText` returns them. */
export function DraftLengthNotice({ text, error, canSend }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (error === "oversized") {
    return <InlineMessage tone="danger" text={getOversizedMessage(t)} />;
  }
  if (error !== "tooLong") {
    return <LineLimitWarning text={text} />;
  }

  const { chunks, excessLength } = splitIntoChunks(text);
  if (excessLength > 0) {
    return (
      <InlineMessage
        tone="danger"
        text={t("chat.tooLongForChunks", {
          max: MAX_CHUNK_COUNT,
          excess: excessLength,
        })}
      />
    );
  }
  return (
    <>
      <InlineMessage
        tone="danger"
        text={t("chat.tooLong", { total: chunks.length })}
      />
      <Button
        variant="secondary"
        icon={Layers}
        label={t("chat.sendInChunks")}
        disabled={!canSend}
        onPress={() => dispatch(sendDraftChunks(chunks))}
      />
    </>
  );
}
