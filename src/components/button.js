import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useThemeColors } from "../contexts/theme-context";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { color: "on-primary", borderClass: "" },
  secondary: { color: "foreground", borderClass: "border border-track" },
  danger: { color: "danger", borderClass: "border border-danger" },
};

export function Button({
  label,
  icon,
  variant = "primary",
  isPill = false,
  disabled,
  onPress,
}) {
  const colors = useThemeColors();
  const { color, borderClass } = VARIANTS[variant];
  const shapeClass = isPill ? "rounded-full py-2.5" : "rounded-2xl py-3";
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 overflow-hidden px-4 ${shapeClass} ${borderClass}`}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={[colors.primary, colors["primary-dark"]]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon icon={icon} color={color} size={18} />}
      {/* White on the primary fill meets WCAG AA only as large bold text. */}
      <AppText variant="heading" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
