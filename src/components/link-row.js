import ChevronRight from "lucide-react-native/icons/chevron-right";

import { Icon } from "./icon";
import { Row } from "./row";
import { Touchable } from "./touchable";

/** A row that opens a screen or a dialog. */
export function LinkRow({ onPress, disabled, ...rowProps }) {
  return (
    <Touchable
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={onPress}
    >
      <Row {...rowProps}>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}
