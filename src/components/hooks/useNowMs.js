import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useSessionState } from "../../store/hooks";

/** The time by the server's clock, updated every minute. */
export function useNowMs() {
  const clockOffsetMs = useSessionState((state) => state.clockOffsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNowMs(Date.now()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return deviceNowMs + clockOffsetMs;
}
