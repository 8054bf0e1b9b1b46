import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { AppText } from "./app-text";
import { Dialog } from "./dialog";
import { Icon } from "./icon";
import { TextButton } from "./text-button";
import { Touchable } from "./touchable";

function ActionMenu({ title, actions, onClose }) {
  const { t } = useTranslation();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Dialog isSheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {actions.map((action) => (
          <Touchable
            key={action.label}
            isGuarded
            label={action.label}
            onPress={() => runAction(action)}
            className="flex-row items-center gap-3 py-3"
          >
            <Icon icon={action.icon} color={action.color ?? "accent"} />
            <AppText color={action.color} className="flex-1">
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      <TextButton label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

/**
 * A Touchable whose `actions`, each `{ label, icon, color?, onPress }`, open as a
 * menu on a long press.
 */
export function MenuTouchable({ menuTitle, actions, ...touchableProps }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable
        actions={actions}
        onLongPress={() => setIsMenuOpen(actions.length > 0)}
        {...touchableProps}
      />
      {isMenuOpen && (
        <ActionMenu
          title={menuTitle}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
