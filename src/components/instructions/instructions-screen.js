import { useLocalSearchParams } from "expo-router";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import ListChecks from "lucide-react-native/icons/list-checks";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";

import { TARGET_KIND_TILES } from "../connect/target-kinds";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenScrollView } from "../scroll-containers";
import { InstructionCard } from "./instruction-card";

export function InstructionsScreen() {
  const { t } = useTranslation();
  const isTroubleshooting =
    useLocalSearchParams().section === "troubleshooting";
  const troubleshootingCard = (
    <InstructionCard section="troubleshooting" icon={ListChecks} tint="amber" />
  );
  return (
    <Screen>
      <ScreenHeader title={t("instructions.title")} />
      {/* The page has no controls, so a keyboard must be able to focus it to scroll. */}
      <ScreenScrollView tabIndex={0}>
        {isTroubleshooting && troubleshootingCard}
        <InstructionCard section="pc" {...TARGET_KIND_TILES.pc} />
        <InstructionCard section="headset" {...TARGET_KIND_TILES.headset} />
        <InstructionCard section="address" icon={Wifi} tint="green" />
        <InstructionCard section="video" icon={Clapperboard} tint="rose" />
        {!isTroubleshooting && troubleshootingCard}
      </ScreenScrollView>
    </Screen>
  );
}
