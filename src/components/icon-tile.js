import { View } from "react-native";

import { Icon } from "./icon";

export const TINT_CLASSES = {
  cyan: "bg-cyan-tint",
  green: "bg-green-tint",
  amber: "bg-amber-tint",
  violet: "bg-violet-tint",
  rose: "bg-rose-tint",
  pink: "bg-pink-tint",
  blue: "bg-blue-tint",
};

export function IconTile({ icon, tint }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${TINT_CLASSES[tint]}`}
    >
      <Icon icon={icon} color={tint} />
    </View>
  );
}
