import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TargetKind } from "../../constants/states";
import { Chip } from "../chip";
import { TARGET_KIND_TILES } from "./target-kinds";

/** The kind is optional: pressing the selected one returns to "unknown". */
export function KindPicker({ selectedKind, onChange }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("connect.kind")}
      className="flex-row gap-2"
    >
      {[TargetKind.HEADSET, TargetKind.PC].map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Chip
            key={kind}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            icon={isSelected ? Check : TARGET_KIND_TILES[kind].icon}
            label={t(`connect.kinds.${kind}`)}
            onPress={() => onChange(isSelected ? TargetKind.UNKNOWN : kind)}
            className="shrink grow"
          />
        );
      })}
    </View>
  );
}
