import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./confirm-dialog";

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onDiscard();
  }

  return (
    <ConfirmDialog
      title={t("discard.title")}
      message={t("discard.text")}
      confirmLabel={t("discard.confirm")}
      confirmVariant="danger"
      cancelLabel={t("discard.cancel")}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** Asks before any navigation removes the screen while it `hasChanges`. */
export function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
