import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { ConnectionStatus } from "../../constants/states";
import { MAX_HEADER_FONT_SCALE } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/use-announcement";
import { useIsNarrowScreen } from "../../hooks/use-is-narrow-screen";
import { selectHasLocalNetwork } from "../../redux/slices/device-slice";
import { AppText } from "../app-text";
import { TARGET_KIND_TILES } from "../connect/target-kinds";
import { Icon } from "../icon";
import { IconTile } from "../icon-tile";
import { Touchable } from "../touchable";
import { HeaderActions } from "./header-actions";

const DOT_CLASSES = {
  found: "bg-success",
  ready: "bg-accent",
  disconnected: "bg-muted",
  noWifi: "bg-warning",
  error: "bg-danger",
};

/** Returns a key of DOT_CLASSES. */
function selectDisplayedStatus(state) {
  const { status, foundGame } = state.connection;
  if (!selectHasLocalNetwork(state)) {
    return "noWifi";
  }
  return foundGame && status === ConnectionStatus.READY ? "found" : status;
}

export function TargetHeader({ target }) {
  const { t } = useTranslation();
  const status = useSelector(selectDisplayedStatus);
  const isNarrowScreen = useIsNarrowScreen();
  const statusText = t(`connection.${status}`);
  useAnnouncement(statusText);

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Touchable
        label={t("connection.changeDevice")}
        accessibilityHint={`${target.label}, ${statusText}`}
        onPress={() => router.navigate("/connect")}
        className="flex-1 flex-row items-center gap-3"
      >
        {!isNarrowScreen && <IconTile {...TARGET_KIND_TILES[target.kind]} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <AppText
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              className="shrink"
            >
              {target.label}
            </AppText>
            <Icon icon={ChevronDown} size={18} />
          </View>
          <View className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${DOT_CLASSES[status]}`} />
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              className="shrink"
            >
              {target.label === target.ip
                ? statusText
                : `${statusText} · ${target.ip}`}
            </AppText>
          </View>
        </View>
      </Touchable>
      <HeaderActions />
    </View>
  );
}
