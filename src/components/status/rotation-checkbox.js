import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { savedStatusUpdated } from "../../redux/slices/saved-statuses-slice";
import { Icon } from "../icon";
import { Touchable } from "../touchable";

export function RotationCheckbox({ savedStatus: { id, text, isInRotation } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Touchable
      role="checkbox"
      label={t("savedStatuses.includeInRotation", { name: text })}
      aria-checked={isInRotation}
      onPress={() =>
        dispatch(savedStatusUpdated({ id, isInRotation: !isInRotation }))
      }
      className="items-center justify-center"
    >
      <Icon
        icon={isInRotation ? SquareCheck : Square}
        color={isInRotation ? "accent" : "muted"}
        size={24}
      />
    </Touchable>
  );
}
