import { useTranslation } from "react-i18next";

import { InlineMessage } from "../inline-message";

/** Says that the form's address is already saved, and whether Connect renames it. */
export function SavedAddressNotice({ form: { target, savedTarget } }) {
  const { t } = useTranslation();
  if (!savedTarget) {
    return null;
  }
  const isRenamed =
    target.label !== target.ip && target.label !== savedTarget.label;
  const names = { name: savedTarget.label, newName: target.label };
  return (
    <InlineMessage
      tone={isRenamed ? "warning" : "muted"}
      text={
        isRenamed
          ? t("connect.willRename", names)
          : t("connect.duplicate", names)
      }
      className="py-2"
    />
  );
}
