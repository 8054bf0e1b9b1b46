import { Pressable } from "react-native";

/** The base of every control: a 44 px target with pressed and disabled looks. */
export function Touchable({
  label,
  role = "button",
  disabled = false,
  className = "",
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    />
  );
}
