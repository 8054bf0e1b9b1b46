import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useSetting } from "../../hooks/use-setting";
import { AppText } from "../app-text";
import { Dialog } from "../dialog";
import { Icon } from "../icon";
import { LinkRow } from "../link-row";
import { TextButton } from "../text-button";
import { Touchable } from "../touchable";

/** A row that opens a dialog to set the setting `name` to "system" or one of `values`. */
export function SettingPicker({ name, values, getValueLabel, ...rowProps }) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(value) {
    return value === "system" ? t("settings.system") : getValueLabel(value);
  }

  function selectValue(value) {
    setSelectedValue(value);
    setIsOpen(false);
  }

  function renderOption({ item: value }) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        role="radio"
        label={getLabel(value)}
        aria-checked={isSelected}
        onPress={() => selectValue(value)}
        className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${isSelected ? "bg-primary-tint" : ""}`}
      >
        <AppText
          color={isSelected ? "accent" : "foreground"}
          className="flex-1"
        >
          {getLabel(value)}
        </AppText>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Touchable>
    );
  }

  return (
    <>
      <LinkRow
        {...rowProps}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={rowProps.title} onClose={() => setIsOpen(false)}>
          <FlatList
            role="radiogroup"
            keyboardShouldPersistTaps="handled"
            data={["system", ...values]}
            keyExtractor={(value) => value}
            renderItem={renderOption}
          />
          <TextButton
            label={t("common.cancel")}
            onPress={() => setIsOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
