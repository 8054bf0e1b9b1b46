import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the device capabilities that the entry point passed to AppRoot. */
export function useServices() {
  return useContext(ServicesContext);
}
