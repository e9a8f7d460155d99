import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** @returns {ReturnType<import("../services/phoneServices").createPhoneServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
