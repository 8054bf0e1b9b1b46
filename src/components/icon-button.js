import { Icon } from "./icon";
import { Touchable } from "./touchable";

const VARIANTS = {
  surface: { color: "foreground", backgroundClass: "bg-surface" },
  ghost: { color: "foreground", backgroundClass: "" },
  accent: {
    color: "accent",
    backgroundClass: "border border-border bg-surface",
  },
  active: { color: "on-primary", backgroundClass: "bg-rose" },
  plain: { color: "muted", backgroundClass: "" },
};

export function IconButton({ icon, variant = "surface", ...touchableProps }) {
  const { color, backgroundClass } = VARIANTS[variant];
  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
