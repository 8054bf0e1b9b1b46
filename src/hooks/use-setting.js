import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "../redux/slices/settings-slice";

/** Returns `[value, setValue]` for one field of the settings slice. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[name]);
  return [value, (newValue) => dispatch(settingsChanged({ [name]: newValue }))];
}
