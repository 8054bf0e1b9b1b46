import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectIsForeground } from "../redux/slices/device-slice";
import { selectToast } from "../redux/slices/toast-slice";
import { useAnnouncement } from "./use-announcement";

/** Returns the current toast's text, or null, and announces it in the foreground. */
export function useToastText() {
  const { t } = useTranslation();
  const toast = useSelector(selectToast);
  const isForeground = useSelector(selectIsForeground);
  const text = toast && t(toast.messageKey, toast.values);
  useAnnouncement(isForeground ? text : null);
  return text;
}
