import { useContext, useRef } from "react";
import { Pressable } from "react-native";

import { TapGuardContext } from "../contexts/tap-guard-context";

/**
 * The base of every control: a 44 px target with pressed and disabled looks.
 *
 * Set `isGuarded` if a press sends, deletes, starts or stops: a double tap then
 * acts once. `actions` are `{ label, onPress }` items for screen readers.
 */
export function Touchable({
  label,
  role = "button",
  disabled = false,
  isGuarded = false,
  actions,
  onPress,
  className = "",
  ...pressableProps
}) {
  const acceptTap = useContext(TapGuardContext);
  const elementRef = useRef(null);

  function handlePress() {
    if (acceptTap(elementRef.current, isGuarded)) {
      onPress?.();
    }
  }

  function handleAccessibilityAction({ nativeEvent }) {
    actions
      ?.find((action) => action.label === nativeEvent.actionName)
      ?.onPress();
  }

  return (
    <Pressable
      ref={elementRef}
      role={role}
      aria-label={label}
      disabled={disabled}
      accessibilityActions={actions?.map((action) => ({
        name: action.label,
        label: action.label,
      }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={handlePress}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    />
  );
}
