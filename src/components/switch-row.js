import { View } from "react-native";

import { Row } from "./row";
import { Touchable } from "./touchable";

/** The whole row is the switch, so it can be hit while wearing a headset. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  const trackClass = isOn ? "items-end bg-primary" : "items-start bg-track";
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <View className={`w-[50px] rounded-full p-[3px] ${trackClass}`}>
          <View className="h-6 w-6 rounded-full bg-on-primary" />
        </View>
      </Row>
    </Touchable>
  );
}
