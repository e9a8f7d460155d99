import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectClockOffsetMs } from "../store/core/clockSlice";

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 60_000) {
  const offsetMs = useSelector(selectClockOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs + offsetMs;
}
