import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { videoFeedbackChanged } from "../../redux/slices/video-form-slice";
import { sendVideoUrl } from "../../redux/thunks/video-thunks";
import { ConfirmDialog } from "../confirm-dialog";

export function ResolveFailureDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unresolvedUrl = useSelector((state) => state.videoForm.unresolvedUrl);
  if (!unresolvedUrl) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t("video.resolveFailedTitle")}
      message={t("video.resolveFailedText")}
      confirmLabel={t("video.sendOriginal")}
      onConfirm={() => dispatch(sendVideoUrl(unresolvedUrl))}
      onClose={() => dispatch(videoFeedbackChanged({}))}
    />
  );
}
