import { selectClockOffsetMs } from "./core/clockSlice";

export function getServerTimeMs(state) {
  return Date.now() + selectClockOffsetMs(state);
}
