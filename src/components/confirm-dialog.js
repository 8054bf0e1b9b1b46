import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Dialog } from "./dialog";

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3"
      >
        <AppText color="muted" className="mb-1">
          {message}
        </AppText>
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("common.cancel")}
          onPress={onClose}
        />
      </ScrollView>
    </Dialog>
  );
}
