import { createContext, useContext } from "react";

import { THEME_COLORS } from "../constants/theme";

/** Holds "light" or "dark". */
export const ThemeContext = createContext("dark");

/** For props that take a colour value. Everything else uses a class name. */
export function useThemeColors() {
  return THEME_COLORS[useContext(ThemeContext)];
}
