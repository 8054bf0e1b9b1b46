import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { MAX_MESSAGE_LENGTH } from "../../chatbox/protocol";
import { isOversized } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import { videoTextChanged } from "../../redux/slices/video-form-slice";
import {
  pasteVideoLink,
  submitVideoForm,
} from "../../redux/thunks/video-thunks";
import { extractVideoUrl } from "../../video/extract-video-url";
import { Button } from "../button";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";
import { UrlField } from "../text-field";

export function VideoLinkField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { text, error, suggestedUrl } = useSelector((state) => state.videoForm);
  const isCleartextUrl = /^http:/i.test(extractVideoUrl(text).url ?? "");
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
      {isCleartextUrl && (
        <InlineMessage tone="warning" text={t("video.cleartextWarning")} />
      )}
    </>
  );
}
