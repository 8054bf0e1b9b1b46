import { TopTabs } from "expo-router/js-top-tabs";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSelector } from "react-redux";

import { PillTabBar } from "../../src/components/navigation/pill-tab-bar";
import { TargetHeader } from "../../src/components/navigation/target-header";
import { Screen } from "../../src/components/screen";
import { useThemeColors } from "../../src/contexts/theme-context";
import { useIsShortScreen } from "../../src/hooks/use-is-short-screen";
import {
  selectActiveTarget,
  selectHasActiveTarget,
} from "../../src/redux/slices/targets-slice";

function renderTabBar(tabBarProps) {
  return (
    <View className="px-4 pb-2">
      <PillTabBar {...tabBarProps} />
    </View>
  );
}

function TabsHeader() {
  const target = useSelector(selectActiveTarget);
  const isShortScreen = useIsShortScreen();
  return target && !isShortScreen ? (
    <TargetHeader target={target} />
  ) : (
    <View className="h-1" />
  );
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const hasActiveTarget = useSelector(selectHasActiveTarget);
  // The root layout removes this route once the active target is deleted.
  if (!hasActiveTarget) {
    return null;
  }
  return (
    <Screen>
      <TabsHeader />
      <TopTabs
        tabBar={renderTabBar}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        screenOptions={{
          // A horizontal swipe deletes a row.
          swipeEnabled: false,
          lazy: true,
          animationEnabled: false,
          sceneStyle: { backgroundColor: colors.background },
        }}
      >
        <TopTabs.Screen
          name="index"
          options={{ title: t("tabs.chat"), icon: MessageCircle }}
        />
        <TopTabs.Screen
          name="status-message"
          options={{ title: t("tabs.status"), icon: Radio }}
        />
        <TopTabs.Screen
          name="video"
          options={{ title: t("tabs.video"), icon: Clapperboard }}
        />
      </TopTabs>
    </Screen>
  );
}
