import { useEffect, useState } from "react";

/** Returns true once `isSet` has been true for `delayMs`, and false as soon as it is not. */
export function useDelayedFlag(isSet, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasElapsed;
}
