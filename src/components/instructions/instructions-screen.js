import Clapperboard from "lucide-react-native/icons/clapperboard";
import ListChecks from "lucide-react-native/icons/list-checks";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";

import { TargetKind } from "../../constants/states";
import { selectHasActiveTarget } from "../../redux/slices/targets-slice";
import { Button } from "../button";
import { TARGET_KIND_TILES } from "../connect/target-kinds";
import { ConnectionTestButton } from "../connection-test/connection-test-button";
import { Dock } from "../dock";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { SCROLL_PROPS } from "../scroll-containers";
import { InstructionCard, NumberedSteps } from "./instruction-card";
import { MenuIllustration } from "./menu-illustration";
import { AddressMenuPaths, OscMenuPath } from "./menu-paths";
import { OrDivider } from "./or-divider";
import { RichText } from "./rich-text";

function OscCard({ kind }) {
  return (
    <InstructionCard section={kind} {...TARGET_KIND_TILES[kind]}>
      <MenuIllustration kind={kind} />
      <RichText i18nKey={`instructions.${kind}.menu`} />
      <OscMenuPath />
      <RichText i18nKey="instructions.restart" />
    </InstructionCard>
  );
}

export function InstructionsScreen() {
  const { t } = useTranslation();
  const hasActiveTarget = useSelector(selectHasActiveTarget);
  return (
    <Screen>
      <ScreenHeader title={t("instructions.title")} />
      {/* The page has no controls, so a keyboard must be able to focus it to scroll. */}
      <ScrollView tabIndex={0} {...SCROLL_PROPS}>
        <RichText i18nKey="instructions.whatIsOsc" />
        <OscCard kind={TargetKind.PC} />
        <OrDivider />
        <OscCard kind={TargetKind.HEADSET} />
        <InstructionCard section="address" icon={Wifi} tint="green">
          <RichText i18nKey="instructions.address.definition" />
          <AddressMenuPaths />
          <RichText i18nKey="instructions.address.enter" />
        </InstructionCard>
        <InstructionCard section="video" icon={Clapperboard} tint="rose">
          <NumberedSteps section="video" />
        </InstructionCard>
        <InstructionCard
          section="troubleshooting"
          icon={ListChecks}
          tint="amber"
        >
          <NumberedSteps section="troubleshooting" />
        </InstructionCard>
      </ScrollView>
      <Dock>
        {hasActiveTarget && <ConnectionTestButton ButtonComponent={Button} />}
      </Dock>
    </Screen>
  );
}
