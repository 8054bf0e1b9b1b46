import { useContext } from "react";
import { Text } from "react-native";

import { LargeTextContext } from "../contexts/large-text-context";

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
  // A caption that large text does not enlarge.
  hint: "font-sans text-caption",
  label: "font-sans-bold text-label uppercase tracking-[0.6px]",
};

const LARGE_VARIANT_CLASSES = {
  ...VARIANT_CLASSES,
  heading: "font-sans-bold text-title",
  large: "font-sans text-headline",
  strong: "font-sans-bold text-title",
  body: "font-sans text-title",
  control: "font-sans-bold text-large",
  caption: "font-sans text-large",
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
  const variantClasses = useContext(LargeTextContext)
    ? LARGE_VARIANT_CLASSES
    : VARIANT_CLASSES;
  return (
    <Text
      className={`${variantClasses[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
