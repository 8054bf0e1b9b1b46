import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { useAnnouncement } from "../../hooks/use-announcement";
import { getAddressWarning } from "../../network/address-warning";
import { getRemedies } from "../../network/remedies";
import { selectNetwork } from "../../redux/slices/device-slice";
import { Button } from "../button";
import { AddressMenuPaths, OscMenuPath } from "../instructions/menu-paths";
import { RichText } from "../instructions/rich-text";
import { Row } from "../row";
import { SectionLabel } from "../section-label";

export function RemedyCard({ target: { ip, kind }, isGameFound, onTestAgain }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const hasAddressWarning =
    getAddressWarning(ip, useSelector(selectNetwork)) !== null;
  const [skippedCount, setSkippedCount] = useState(0);
  const remedies = getRemedies({
    kind,
    isIos: system.platformName === "ios",
    hasAddressWarning,
    isGameFound,
  });
  const index = skippedCount % remedies.length;
  const remedy = remedies[index];
  const title = t(`test.remedies.${remedy}`);
  useAnnouncement(title);

  return (
    <>
      <SectionLabel>
        {t("test.tryThis", { current: index + 1, total: remedies.length })}
      </SectionLabel>
      <View className="rounded-2xl bg-surface px-4 pb-4">
        <Row
          icon={Lightbulb}
          tint="cyan"
          title={title}
          subtitle={remedy === "osc" && t(`test.openMenu.${kind}`)}
        />
        <View className="gap-3">
          {remedy === "osc" ? (
            <OscMenuPath />
          ) : (
            <RichText
              i18nKey={`instructions.troubleshooting.steps.${remedy}`}
            />
          )}
          {remedy === "address" && <AddressMenuPaths kind={kind} />}
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={t("test.nextTip")}
              onPress={() => setSkippedCount(skippedCount + 1)}
              className="grow"
            />
            <Button
              label={t("test.again")}
              onPress={onTestAgain}
              className="grow"
            />
          </View>
        </View>
      </View>
    </>
  );
}
