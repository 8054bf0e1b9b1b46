import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { videoFeedbackChanged } from "../../redux/slices/video-form-slice";
import { sendVideoLink } from "../../redux/thunks/video-thunks";
import { ConfirmDialog } from "../confirm-dialog";

export function ResolveFailureDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const failure = useSelector((state) => state.videoForm.resolveFailure);
  if (!failure) {
    return null;
  }
  const cause = t(`resolver.errors.${failure.code}`, {
    status: failure.status,
  });
  return (
    <ConfirmDialog
      title={t("video.resolveFailedTitle")}
      message={`${cause} ${t("video.resolveFailedText")}`}
      confirmLabel={t("video.sendOriginal")}
      onConfirm={() => dispatch(sendVideoLink(failure.link))}
      onClose={() => dispatch(videoFeedbackChanged({}))}
    />
  );
}
