import { Platform, View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "../../constants/theme";
import { useIsNarrowScreen } from "../../hooks/use-is-narrow-screen";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { Touchable } from "../touchable";

// iOS has no trait for "tab" or "tablist"; it reads buttons in a tab bar as tabs.
const ROLES = Platform.select({
  ios: { bar: "tabbar", tab: "button" },
  default: { bar: "tablist", tab: "tab" },
});

/** The tab bar of a TopTabs navigator. Each screen's options give `title` and `icon`. */
export function PillTabBar({ state, descriptors, navigation }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessibilityRole={ROLES.bar}
      className="flex-row rounded-3xl bg-surface p-1"
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={route.key}
            role={ROLES.tab}
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className={`shrink grow flex-row items-center justify-center gap-1.5 rounded-[20px] px-1.5 ${isSelected ? "bg-primary-tint" : ""}`}
          >
            {!isNarrowScreen && <Icon icon={icon} color={color} size={18} />}
            <AppText
              variant="control"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              className="shrink"
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
