import { createContext, useContext } from "react";

export const OpenSosContext = createContext(null);

export function useOpenSos() {
  return useContext(OpenSosContext);
}
