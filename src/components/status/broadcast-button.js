import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { useClockSelector } from "../../hooks/use-clock-selector";
import { selectCanStartBroadcast } from "../../redux/selectors/status-selectors";
import { selectIsForeverOn } from "../../redux/slices/status-slice";
import {
  startBroadcast,
  stopBroadcast,
} from "../../redux/thunks/status-thunks";
import { Button } from "../button";

export function BroadcastButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isForeverOn = useSelector(selectIsForeverOn);
  const canStart = useClockSelector(selectCanStartBroadcast);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="bg-background px-4 pb-4 pt-2">
        {isForeverOn ? (
          <Button
            variant="danger"
            icon={Square}
            label={t("status.stop")}
            onPress={() => dispatch(stopBroadcast())}
          />
        ) : (
          <Button
            icon={Play}
            label={t("status.start")}
            disabled={!canStart}
            onPress={() => dispatch(startBroadcast())}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}
