import { useState } from "react";
import { useSelector } from "react-redux";

import { DEFAULT_OSC_PORT } from "../chatbox/protocol";
import { TargetKind } from "../constants/states";
import { parseAddressWithPort, parseTargetForm } from "../network/target-form";
import { selectTargetByAddress } from "../redux/slices/targets-slice";

const NEW_TARGET = {
  ip: "",
  port: DEFAULT_OSC_PORT,
  label: "",
  kind: TargetKind.UNKNOWN,
};

function getFieldValues({ ip, port, label, kind }) {
  return { ip, port: String(port), label: label === ip ? "" : label, kind };
}

/** The state of TargetFields. `target` holds the canonical values, or is null. */
export function useTargetForm(initialTarget = NEW_TARGET) {
  const initialValues = getFieldValues(initialTarget);
  const [typedValues, setTypedValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const { target, errors } = parseTargetForm(typedValues);
  const savedTarget = useSelector(
    (state) => target && selectTargetByAddress(state, target),
  );
  const addressWithPort = parseAddressWithPort(typedValues.ip);

  function setValue(name, value) {
    // A port in the IP field would override the one that is being typed.
    const ip =
      name === "port" && addressWithPort ? addressWithPort.ip : typedValues.ip;
    setTypedValues({ ...typedValues, ip, [name]: value });
  }

  return {
    values: addressWithPort
      ? { ...typedValues, port: String(addressWithPort.port) }
      : typedValues,
    target: target && { ...target, kind: typedValues.kind },
    savedTarget,
    errors,
    showsErrors,
    isOversized: Object.values(errors).includes("oversized"),
    hasChanges: Object.keys(initialValues).some(
      (name) => typedValues[name] !== initialValues[name],
    ),
    setValue,
    showErrors: () => setShowsErrors(true),
  };
}
