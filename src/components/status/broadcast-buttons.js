import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useBroadcastActivity } from "../../hooks/use-broadcast-activity";
import { useIsNarrowScreen } from "../../hooks/use-is-narrow-screen";
import { selectCanCommitStatus } from "../../redux/selectors/status-selectors";
import {
  startBroadcast,
  stopBroadcast,
  updateBroadcast,
} from "../../redux/thunks/status-thunks";
import { Button } from "../button";

function openDimScreen() {
  Keyboard.dismiss();
  router.navigate("/dim");
}

export function BroadcastButtons() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isStarted } = useBroadcastActivity();
  const canCommit = useSelector(selectCanCommitStatus);
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row gap-2">
      <Button
        isIconOnly
        variant="secondary"
        icon={Moon}
        label={t("dim.title")}
        accessibilityHint={t("dim.hint")}
        disabled={!isStarted}
        onPress={openDimScreen}
      />
      {isStarted ? (
        <Button
          variant="danger"
          icon={isNarrowScreen ? null : Square}
          label={t("status.stop")}
          onPress={() => dispatch(stopBroadcast())}
          className="grow"
        />
      ) : (
        <Button
          icon={Play}
          label={t("status.start")}
          disabled={!canCommit}
          onPress={() => dispatch(startBroadcast())}
          className="grow"
        />
      )}
      {isStarted && (
        <Button
          label={t("status.update")}
          disabled={!canCommit}
          onPress={() => dispatch(updateBroadcast())}
          className="shrink grow"
        />
      )}
    </View>
  );
}
