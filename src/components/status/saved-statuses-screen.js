import Bookmark from "lucide-react-native/icons/bookmark";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import {
  MAX_SAVED_STATUS_COUNT,
  MIN_ROTATION_DISPLAY_SEC,
} from "../../constants/limits";
import {
  rotationSwitched,
  selectSavedStatuses,
} from "../../redux/slices/saved-statuses-slice";
import { EmptyState } from "../empty-state";
import { ScreenHeader } from "../navigation/screen-header";
import { RowGroup } from "../row-group";
import { Screen } from "../screen";
import { ScreenList } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { SwitchRow } from "../switch-row";
import { SaveStatusCard } from "./save-status-card";
import { SavedStatusRow } from "./saved-status-row";

export function SavedStatusesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedStatuses = useSelector(selectSavedStatuses);
  const isRotationOn = useSelector((state) => state.savedStatuses.isRotationOn);
  return (
    <Screen>
      <ScreenHeader title={t("savedStatuses.title")} />
      <ScreenList
        data={savedStatuses}
        renderItem={({ item }) => (
          <SavedStatusRow savedStatus={item} isRotationOn={isRotationOn} />
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <SaveStatusCard />
            <RowGroup>
              <SwitchRow
                icon={Repeat}
                tint="green"
                title={t("savedStatuses.rotate")}
                subtitle={t("savedStatuses.rotateHint", {
                  seconds: MIN_ROTATION_DISPLAY_SEC,
                })}
                isOn={isRotationOn}
                onChange={(isOn) => dispatch(rotationSwitched(isOn))}
              />
            </RowGroup>
            <SectionLabel>
              {t("savedStatuses.listTitle", {
                total: savedStatuses.length,
                max: MAX_SAVED_STATUS_COUNT,
              })}
            </SectionLabel>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title={t("savedStatuses.emptyTitle")}
            hint={t("savedStatuses.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
