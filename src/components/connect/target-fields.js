import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { MAX_TARGET_LABEL_LENGTH } from "../../constants/limits";
import { getOversizedMessage } from "../../lang/oversized-message";
import { getExampleIp } from "../../network/subnet";
import { selectNetwork } from "../../redux/slices/device-slice";
import { InlineMessage } from "../inline-message";
import { TextField } from "../text-field";
import { AddressWarning } from "./address-warning";
import { KindPicker } from "./kind-picker";
import { WifiStateLine } from "./wifi-state-line";

/** `form` comes from `useTargetForm`. */
export function TargetFields({ form, ipInputRef, onSubmit }) {
  const { t } = useTranslation();
  const exampleIp = getExampleIp(useSelector(selectNetwork));
  const { values, target, errors, showsErrors, setValue } = form;

  function getErrorText(name) {
    if (errors[name] === "oversized") {
      return getOversizedMessage(t);
    }
    // Every other error can be incomplete input, so it waits for a submission.
    if (errors[name] === "tooLong" || (errors[name] && showsErrors)) {
      return t(`connect.errors.${name}.${errors[name]}`, {
        max: MAX_TARGET_LABEL_LENGTH,
        ip: exampleIp,
      });
    }
    return null;
  }

  function getFieldProps(name) {
    return {
      label: t(`connect.fields.${name}`),
      value: values[name],
      hasError: getErrorText(name) !== null,
      onChangeText: (text) => setValue(name, text),
      onSubmitEditing: onSubmit,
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
            ref={ipInputRef}
            inputMode="decimal"
            placeholder={t("connect.ipPlaceholder", { ip: exampleIp })}
          />
        </View>
        <View className="flex-[2]">
          <TextField {...getFieldProps("port")} inputMode="numeric" />
        </View>
      </View>
      {renderError("ip")}
      {renderError("port")}
      {target && <AddressWarning ip={target.ip} />}
      <WifiStateLine />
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
    </View>
  );
}
