import { View } from "react-native";

import { Row } from "./row";
import { SwitchControl } from "./switch-control";

export function SwitchRow({
  isOn,
  onChange,
  disabled,
  isGuarded,
  ...rowProps
}) {
  return (
    <SwitchControl
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      isOn={isOn}
      disabled={disabled}
      isGuarded={isGuarded}
      onChange={onChange}
    >
      <View className="flex-1">
        <Row {...rowProps} />
      </View>
    </SwitchControl>
  );
}
