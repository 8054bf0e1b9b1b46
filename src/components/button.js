import { AppText } from "./app-text";
import { GradientFill } from "./gradient-fill";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { color: "on-primary", borderClass: "" },
  secondary: { color: "foreground", borderClass: "border border-track" },
  danger: { color: "danger", borderClass: "border border-danger" },
};

/** A main action, guarded against a double tap unless `isGuarded` is false. */
export function Button({
  label,
  icon,
  variant = "primary",
  isIconOnly = false,
  className = "",
  ...touchableProps
}) {
  const { color, borderClass } = VARIANTS[variant];
  const sizeClass = isIconOnly ? "h-[52px] w-[52px]" : "px-3 py-3";
  return (
    <Touchable
      isGuarded
      label={label}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-2xl ${sizeClass} ${borderClass} ${className}`}
      {...touchableProps}
    >
      {variant === "primary" && (
        <GradientFill from="primary" to="primary-dark" />
      )}
      {icon && <Icon icon={icon} color={color} size={isIconOnly ? 22 : 18} />}
      {/* White on the primary fill meets WCAG AA only as large bold text. */}
      {!isIconOnly && (
        <AppText variant="heading" color={color} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
