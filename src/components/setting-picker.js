import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useSetting } from "../hooks/use-setting";
import { AppText } from "./app-text";
import { Dialog } from "./dialog";
import { Icon } from "./icon";
import { LinkRow } from "./link-row";
import { TextButton } from "./text-button";
import { Touchable } from "./touchable";

/** Sets the setting `name` to one of `values`. */
export function SettingDialog({ name, title, values, getValueLabel, onClose }) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useSetting(name);

  function selectValue(value) {
    setSelectedValue(value);
    onClose();
  }

  function renderOption({ item: value }) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        isGuarded
        role="radio"
        label={getValueLabel(value)}
        aria-checked={isSelected}
        onPress={() => selectValue(value)}
        className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${isSelected ? "bg-primary-tint" : ""}`}
      >
        <AppText
          color={isSelected ? "accent" : "foreground"}
          className="flex-1"
        >
          {getValueLabel(value)}
        </AppText>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Touchable>
    );
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        data={values}
        keyExtractor={String}
        renderItem={renderOption}
      />
      <TextButton isGuarded label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

/** A row that opens a SettingDialog. */
export function SettingPicker({ icon, tint, ...dialogProps }) {
  const { name, title, getValueLabel } = dialogProps;
  const [selectedValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        tint={tint}
        title={title}
        subtitle={getValueLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SettingDialog {...dialogProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
