import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { elidePlaceholders } from "../../chatbox/status-text";
import { selectSavedStatuses } from "../../redux/slices/saved-statuses-slice";
import { refillStatusText } from "../../redux/thunks/status-thunks";
import { Chip } from "../chip";
import { ChipStrip } from "../chip-strip";

export function SavedStatusChips() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedStatuses = useSelector(selectSavedStatuses);
  return (
    <ChipStrip
      data={savedStatuses}
      renderItem={({ item: { text } }) => (
        <Chip
          label={text}
          text={elidePlaceholders(text)}
          onPress={() => dispatch(refillStatusText(text))}
          className="max-w-48"
        />
      )}
      ListHeaderComponent={
        <Chip
          icon={Bookmark}
          iconColor="accent"
          label={t("savedStatuses.title")}
          text={t("savedStatuses.chip")}
          onPress={() => router.navigate("/saved-statuses")}
        />
      }
    />
  );
}
