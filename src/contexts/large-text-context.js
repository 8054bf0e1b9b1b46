import { createContext } from "react";

/** Holds whether "Large text in Chat" applies to the subtree. */
export const LargeTextContext = createContext(false);
