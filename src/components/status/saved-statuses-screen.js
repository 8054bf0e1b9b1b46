import Bookmark from "lucide-react-native/icons/bookmark";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  MAX_SAVED_STATUS_COUNT,
  MIN_ROTATION_DISPLAY_SEC,
} from "../../constants/limits";
import { useGoBack } from "../../hooks/use-go-back";
import { rotationSwitched } from "../../redux/shared-actions";
import {
  savedStatusMoved,
  savedStatusUpdated,
  selectIsRotating,
  selectSavedStatuses,
} from "../../redux/slices/saved-statuses-slice";
import { deleteSavedStatus } from "../../redux/thunks/delete-thunks";
import { refillStatusText, saveStatus } from "../../redux/thunks/status-thunks";
import { EmptyState } from "../empty-state";
import { ListEditor } from "../list-editor/list-editor";
import { RowGroup } from "../row-group";
import { SwitchRow } from "../switch-row";
import { RotationCheckbox } from "./rotation-checkbox";
import { SaveStatusCard } from "./save-status-card";

export function SavedStatusesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const savedStatuses = useSelector(selectSavedStatuses);
  const isRotating = useSelector(selectIsRotating);

  function fillStatusField({ text }) {
    dispatch(refillStatusText(text));
    goBack();
  }

  return (
    <ListEditor
      // A status over the length limit is truncated when it is sent.
      allowsLongText
      items={savedStatuses}
      maxCount={MAX_SAVED_STATUS_COUNT}
      labels={{
        title: t("savedStatuses.title"),
        newItem: t("savedStatuses.newStatus"),
        editedItem: t("savedStatuses.status"),
        add: t("savedStatuses.add"),
        duplicate: t("savedStatuses.alreadySaved"),
      }}
      header={
        <>
          <SaveStatusCard />
          <RowGroup>
            <SwitchRow
              isGuarded
              icon={Repeat}
              tint="green"
              title={t("savedStatuses.rotate")}
              subtitle={t("savedStatuses.rotateHint", {
                seconds: MIN_ROTATION_DISPLAY_SEC,
              })}
              isOn={isRotating}
              disabled={!savedStatuses.some(({ isInRotation }) => isInRotation)}
              onChange={(isOn) => dispatch(rotationSwitched(isOn))}
            />
          </RowGroup>
        </>
      }
      emptyState={
        <EmptyState
          icon={Bookmark}
          title={t("savedStatuses.emptyTitle")}
          hint={t("savedStatuses.emptyHint")}
        />
      }
      renderItemControl={(item) => <RotationCheckbox savedStatus={item} />}
      onSelect={fillStatusField}
      onAdd={(text) => dispatch(saveStatus(text))}
      onUpdate={(changes) => dispatch(savedStatusUpdated(changes))}
      onMove={(indexes) => dispatch(savedStatusMoved(indexes))}
      onDelete={(id) => dispatch(deleteSavedStatus(id))}
    />
  );
}
