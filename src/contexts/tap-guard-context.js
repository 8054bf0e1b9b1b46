import { createContext } from "react";

/** Holds the `acceptTap` function that all controls share. */
export const TapGuardContext = createContext(null);
