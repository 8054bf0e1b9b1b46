import { Trans, useTranslation } from "react-i18next";

import { AppText } from "../app-text";

/** A translated string with `<b>` tags. */
export function RichText({ i18nKey, className }) {
  const { t } = useTranslation();
  return (
    <AppText className={className}>
      <Trans
        t={t}
        i18nKey={i18nKey}
        components={{ b: <AppText variant="strong" /> }}
      />
    </AppText>
  );
}
