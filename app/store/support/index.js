import { ticketsSlice } from "./ticketsSlice";

export const persistedSlices = [ticketsSlice];
