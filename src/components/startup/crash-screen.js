import { useTranslation } from "react-i18next";

import { Button } from "../button";
import { ErrorScreen } from "./error-screen";

export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t("crash.title")} message={t("crash.text")}>
      <Button label={t("common.retry")} onPress={retry} />
    </ErrorScreen>
  );
}
