import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView } from "react-native";

import { useAnnouncement } from "../../hooks/use-announcement";
import { AppText } from "../app-text";
import { IconTile } from "../icon-tile";

export function ErrorScreen({ title, message, children }) {
  useAnnouncement(title);
  return (
    <ScrollView contentContainerClassName="grow justify-center gap-3 px-6 py-16">
      <IconTile icon={TriangleAlert} tint="amber" />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted" className="mb-3">
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}
