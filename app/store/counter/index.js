import { counterSlice } from "./counterSlice";

export const persistedSlices = [counterSlice];
