import { View } from "react-native";

import { AppText } from "./app-text";
import { Icon } from "./icon";

export function EmptyState({ icon, title, hint }) {
  return (
    <View className="items-center gap-1 rounded-2xl border border-dashed border-track px-6 py-6">
      <Icon icon={icon} color="muted" size={24} />
      <AppText variant="strong" className="mt-1 text-center">
        {title}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center">
        {hint}
      </AppText>
    </View>
  );
}
