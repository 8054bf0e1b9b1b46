import { Text } from "react-native";

// Tailwind finds class names by scanning the source, so each is written in full.
const VARIANT_CLASSES = {
  headline: "font-sans-bold text-headline",
  title: "font-sans-bold text-title",
  heading: "font-sans-bold text-large",
  large: "font-sans text-large",
  strong: "font-sans-bold text-body",
  body: "font-sans text-body",
  control: "font-sans-bold text-control",
  caption: "font-sans text-caption",
  label: "font-sans-bold text-label uppercase tracking-[0.6px]",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  warning: "text-warning",
  success: "text-success",
  "on-primary": "text-on-primary",
  "on-black": "text-on-black",
};

export function AppText({
  variant = "body",
  color = "foreground",
  className = "",
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
