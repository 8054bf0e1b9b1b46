import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export function Chip({
  label,
  text = label,
  icon,
  iconColor,
  isSelected = false,
  className = "",
  ...touchableProps
}) {
  const color = isSelected ? "accent" : "foreground";
  const fillClass = isSelected
    ? "border-primary bg-primary-tint"
    : "border-border bg-surface";
  return (
    <Touchable
      label={label}
      className={`flex-row items-center justify-center gap-2 rounded-full border px-4 ${fillClass} ${className}`}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={iconColor ?? color} size={18} />}
      <AppText color={color} numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </Touchable>
  );
}
