import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Link from "lucide-react-native/icons/link";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { isOversized } from "../../constants/limits";
import { useSetting } from "../../hooks/use-setting";
import { getOversizedMessage } from "../../lang/oversized-message";
import {
  selectVideoText,
  videoTextChanged,
} from "../../redux/slices/video-form-slice";
import { pasteVideoLink } from "../../redux/thunks/video-field-thunks";
import { submitVideoForm } from "../../redux/thunks/video-thunks";
import { extractVideoUrl } from "../../video/extract-video-url";
import { normalizeVideoUrl } from "../../video/normalize-video-url";
import { isCleartextUrl } from "../../video/parse-http-url";
import { Button } from "../button";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";
import { UrlField } from "../text-field";

/** Describes the link in `text` before it is sent. */
function LinkPreview({ text }) {
  const { t } = useTranslation();
  const [isResolveOn] = useSetting("resolveForHeadset");
  const [resolverBaseUrl] = useSetting("resolverBaseUrl");
  const { url } = extractVideoUrl(text);
  if (!url) {
    return <InlineMessage text={t("video.hint")} />;
  }
  const isWholeText = url === text.trim();
  if (isResolveOn && resolverBaseUrl !== null) {
    return (
      !isWholeText && (
        <InlineMessage icon={Link} text={t("video.willResolve", { url })} />
      )
    );
  }
  const outgoingUrl = (isResolveOn && normalizeVideoUrl(url)) || url;
  return (
    <>
      {!isWholeText && (
        <InlineMessage
          icon={Link}
          text={t("video.willSend", { url: outgoingUrl })}
        />
      )}
      {isCleartextUrl(outgoingUrl) && (
        <InlineMessage tone="warning" text={t("video.cleartextWarning")} />
      )}
    </>
  );
}

export function VideoLinkField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const text = useSelector(selectVideoText);
  const { error, suggestedUrl, sentLink } = useSelector(
    (state) => state.videoForm,
  );
  const errorText = isOversized(text)
    ? getOversizedMessage(t)
    : error && t(`video.errors.${error}`, { max: MAX_MESSAGE_LENGTH });

  return (
    <>
      <UrlField
        label={t("video.link")}
        value={text}
        error={errorText}
        enterKeyHint="send"
        onChangeText={(newText) => dispatch(videoTextChanged(newText))}
        onSubmitEditing={() => dispatch(submitVideoForm())}
      >
        <TextButton
          icon={ClipboardPaste}
          label={t("video.paste")}
          onPress={() => dispatch(pasteVideoLink())}
        />
      </UrlField>
      {suggestedUrl && (
        <Button
          variant="secondary"
          label={t("video.useShorterLink")}
          onPress={() => dispatch(videoTextChanged(suggestedUrl))}
        />
      )}
      {!errorText && !sentLink?.isFromField && <LinkPreview text={text} />}
    </>
  );
}
