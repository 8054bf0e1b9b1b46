import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { DEFAULT_OSC_PORT } from "../../chatbox/protocol";
import { MAX_TARGET_LABEL_LENGTH } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import { getAddressWarning } from "../../network/address-warning";
import { parseTargetForm } from "../../network/target-form";
import { selectNetwork } from "../../redux/slices/device-slice";
import { selectTargetByAddress } from "../../redux/slices/targets-slice";
import { Button } from "../button";
import { InlineMessage } from "../inline-message";
import { TextField } from "../text-field";
import { KindPicker } from "./kind-picker";

const NEW_TARGET = {
  ip: "",
  port: DEFAULT_OSC_PORT,
  label: "",
  kind: "unknown",
};

function getFieldValues({ ip, port, label, kind }) {
  return { ip, port: String(port), label: label === ip ? "" : label, kind };
}

/** The form for a new target, or for `editedTarget`. `onSubmit` gets canonical values. */
export function TargetForm({
  editedTarget,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
}) {
  const { t } = useTranslation();
  const network = useSelector(selectNetwork);
  const [values, setValues] = useState(
    getFieldValues(editedTarget ?? NEW_TARGET),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { target, errors } = parseTargetForm(values);
  const warning = target && getAddressWarning(target.ip, network);
  const savedTarget = useSelector(
    (state) => target && selectTargetByAddress(state, target),
  );
  const isDuplicate = Boolean(
    editedTarget && savedTarget && savedTarget.id !== editedTarget.id,
  );
  const isDisabled =
    isSubmitDisabled ||
    isDuplicate ||
    Object.values(errors).includes("oversized");

  function getErrorText(name) {
    if (errors[name] === "oversized") {
      return getOversizedMessage(t);
    }
    if (errors[name] && hasSubmitted) {
      return t(`connect.errors.${name}.${errors[name]}`, {
        max: MAX_TARGET_LABEL_LENGTH,
      });
    }
    return null;
  }

  function handleSubmit() {
    setHasSubmitted(true);
    if (target && !isDisabled) {
      onSubmit({ ...target, kind: values.kind });
    }
  }

  function setValue(name, value) {
    setValues((previousValues) => ({ ...previousValues, [name]: value }));
  }

  function getFieldProps(name) {
    return {
      label: t(`connect.fields.${name}`),
      value: values[name],
      hasError: getErrorText(name) !== null,
      onChangeText: (text) => setValue(name, text),
      onSubmitEditing: handleSubmit,
    };
  }

  function renderError(name) {
    const errorText = getErrorText(name);
    return errorText && <InlineMessage tone="danger" text={errorText} />;
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-end gap-3">
        <View className="flex-[5]">
          <TextField
            {...getFieldProps("ip")}
            inputMode="decimal"
            placeholder={t("connect.ipPlaceholder")}
          />
        </View>
        <View className="flex-[2]">
          <TextField {...getFieldProps("port")} inputMode="numeric" />
        </View>
      </View>
      {renderError("ip")}
      {renderError("port")}
      {isDuplicate && (
        <InlineMessage
          tone="danger"
          text={t("connect.duplicate", { name: savedTarget.label })}
        />
      )}
      {warning && (
        <InlineMessage tone="warning" text={t(`connect.warnings.${warning}`)} />
      )}
      <TextField
        {...getFieldProps("label")}
        caption={t("connect.optionalName")}
        placeholder={t("connect.namePlaceholder")}
        error={getErrorText("label")}
      />
      <KindPicker
        selectedKind={values.kind}
        onChange={(kind) => setValue("kind", kind)}
      />
      <Button
        label={submitLabel}
        disabled={isDisabled}
        onPress={handleSubmit}
      />
    </View>
  );
}
