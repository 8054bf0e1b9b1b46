import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export function TextButton({
  label,
  accessibleName = label,
  icon,
  ...touchableProps
}) {
  return (
    <Touchable
      label={accessibleName}
      {...touchableProps}
      className="max-w-full flex-row items-center justify-center gap-1.5"
    >
      {icon && <Icon icon={icon} color="accent" size={18} />}
      <AppText variant="control" color="accent" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
