import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/services-context";
import { AppText } from "../app-text";
import { Dock } from "../dock";
import { ScreenHeader } from "../navigation/screen-header";
import { Row } from "../row";
import { RowGroup } from "../row-group";
import { Screen } from "../screen";
import { ScreenScrollView } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { AppSettings } from "./app-settings";
import { ChatboxSettings } from "./chatbox-settings";
import { ClearHistoryRow } from "./clear-history-row";
import { CopyDiagnosticsRow } from "./copy-diagnostics-row";
import { ResolverField } from "./resolver-field";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScreenScrollView>
        <SectionLabel>{t("settings.chatboxSection")}</SectionLabel>
        <ChatboxSettings />
        <ResolverField />
        <SectionLabel>{t("settings.appSection")}</SectionLabel>
        <AppSettings />
        <SectionLabel>{t("settings.privacySection")}</SectionLabel>
        <RowGroup>
          <Row
            icon={ShieldCheck}
            tint="green"
            title={t("settings.privacyTitle")}
            subtitle={t("settings.privacyText")}
          />
          <CopyDiagnosticsRow />
          <ClearHistoryRow />
        </RowGroup>
        <AppText variant="caption" color="muted" className="mt-2 text-center">
          {t("settings.version", { version: system.appVersion })}
          {"\n"}
          {t("settings.disclaimer")}
        </AppText>
      </ScreenScrollView>
      <Dock />
    </Screen>
  );
}
