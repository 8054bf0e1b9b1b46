import { useState } from "react";
import { TextInput, View } from "react-native";

import { useThemeColors } from "../contexts/theme-context";

/** A text input and its `children` inside a border that shows focus and errors. */
export function InputFrame({
  label,
  hasError,
  className,
  inputClassName,
  onBlur,
  children,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? "border-primary" : "border-border";

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      className={`border bg-field ${hasError ? "border-danger" : focusClass} ${className}`}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className={`font-sans text-foreground ${inputClassName}`}
        {...inputProps}
      />
      {children}
    </View>
  );
}
