import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { getRelativeDay } from "../lang/date-formatters";
import { selectDateFormatters } from "../redux/selectors/locale-selectors";
import { selectDayStartMs } from "../redux/slices/wall-clock-slice";

/** Returns functions that format an ISO timestamp for the current locale. */
export function useTimestampFormatters() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useSelector(selectDateFormatters);
  const dayStartMs = useSelector(selectDayStartMs);

  function formatDayAndTime(timestamp) {
    const date = new Date(timestamp);
    const day = getRelativeDay(date, dayStartMs) ?? "other";
    return t(`dates.${day}`, {
      date: formatDate(date),
      time: formatTime(date),
    });
  }

  /** Omits the day if it is today. */
  function formatTimestamp(timestamp) {
    const date = new Date(timestamp);
    return getRelativeDay(date, dayStartMs) === "today"
      ? formatTime(date)
      : formatDayAndTime(timestamp);
  }

  return { formatDayAndTime, formatTimestamp };
}
