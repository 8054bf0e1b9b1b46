import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { selectTargets } from "../../redux/slices/targets-slice";
import { updateTarget } from "../../redux/thunks/target-thunks";
import { goBack } from "../navigation/go-back";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenScrollView } from "../scroll-containers";
import { TargetForm } from "./target-form";

export function EditTargetScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id } = useLocalSearchParams();
  const editedTarget = useSelector(selectTargets).find(
    (target) => target.id === id,
  );
  if (!editedTarget) {
    return <Redirect href="/connect" />;
  }

  function handleSubmit(changes) {
    dispatch(updateTarget({ ...changes, id }));
    goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t("connect.editTitle")} />
      <ScreenScrollView>
        <TargetForm
          editedTarget={editedTarget}
          submitLabel={t("common.save")}
          onSubmit={handleSubmit}
        />
      </ScreenScrollView>
    </Screen>
  );
}
