import { createContext } from "react";

/** `{ map, maplibre }`, provided once the map's style has loaded. */
export const MapContext = createContext(null);
