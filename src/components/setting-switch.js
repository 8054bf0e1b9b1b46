import { useSetting } from "../hooks/use-setting";
import { SwitchRow } from "./switch-row";

/** A switch row bound to the boolean setting `name`. */
export function SettingSwitch({ name, ...switchProps }) {
  const [isOn, setIsOn] = useSetting(name);
  return <SwitchRow isOn={isOn} onChange={setIsOn} {...switchProps} />;
}
