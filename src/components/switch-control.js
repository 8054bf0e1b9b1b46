import { Switch, View } from "react-native";

import { useThemeColors } from "../contexts/theme-context";
import { Touchable } from "./touchable";

/** `children` and a switch as one control, for a large touch target. */
export function SwitchControl({
  isOn,
  onChange,
  className = "",
  children,
  ...touchableProps
}) {
  const colors = useThemeColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`flex-row items-center gap-2 ${className}`}
      {...touchableProps}
    >
      {children}
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.track, true: colors.primary }}
          ios_backgroundColor={colors.track}
          thumbColor={colors["on-primary"]}
        />
      </View>
    </Touchable>
  );
}
