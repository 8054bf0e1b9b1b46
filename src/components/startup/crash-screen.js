import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/services-context";
import { Button } from "../button";
import { ErrorScreen } from "./error-screen";

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { logger } = useServices();

  // Not the message, which can quote the text that was being rendered.
  useEffect(() => {
    logger.logError("render", error.name);
  }, [logger, error]);

  return (
    <ErrorScreen title={t("crash.title")} message={t("crash.text")}>
      <Button label={t("common.retry")} onPress={retry} />
    </ErrorScreen>
  );
}
