import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useSaveAndGoBack } from "../../hooks/use-save-and-go-back";
import { useTargetForm } from "../../hooks/use-target-form";
import { selectTargets } from "../../redux/slices/targets-slice";
import { updateTarget } from "../../redux/thunks/target-thunks";
import { Button } from "../button";
import { DiscardGuard } from "../discard-guard";
import { Dock } from "../dock";
import { InlineMessage } from "../inline-message";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenScrollView } from "../scroll-containers";
import { TargetFields } from "./target-fields";

function TargetEditor({ editedTarget }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useTargetForm(editedTarget);
  const [isSaved, finishEditing] = useSaveAndGoBack();
  const { target, savedTarget } = form;
  const isDuplicate =
    Boolean(savedTarget) && savedTarget.id !== editedTarget.id;

  function saveTarget() {
    form.showErrors();
    if (target && !isDuplicate) {
      dispatch(updateTarget({ ...target, id: editedTarget.id }));
      finishEditing();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t("connect.editTitle")} />
      <ScreenScrollView>
        <TargetFields form={form} onSubmit={saveTarget} />
      </ScreenScrollView>
      <Dock
        notices={
          isDuplicate && (
            <InlineMessage
              tone="danger"
              text={t("connect.duplicate", { name: savedTarget.label })}
              className="py-2"
            />
          )
        }
      >
        <Button
          label={t("common.save")}
          disabled={isDuplicate || form.isOversized}
          onPress={saveTarget}
        />
      </Dock>
      <DiscardGuard hasChanges={form.hasChanges && !isSaved} />
    </Screen>
  );
}

export function EditTargetScreen() {
  const { id } = useLocalSearchParams();
  const editedTarget = useSelector(selectTargets).find(
    (target) => target.id === id,
  );
  return editedTarget ? (
    <TargetEditor editedTarget={editedTarget} />
  ) : (
    <Redirect href="/connect" />
  );
}
