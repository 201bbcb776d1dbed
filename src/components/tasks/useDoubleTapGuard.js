import { useDelayedFlag } from "../hooks/useDelayedFlag";

const GUARD_DURATION_MS = 700;

/**
 * Returns true for GUARD_DURATION_MS after `isTriggered` becomes true. Disable a button with it
 * when that button replaces the one just pressed, so that a double tap does not press both.
 */
export function useDoubleTapGuard(isTriggered) {
  const hasElapsed = useDelayedFlag(isTriggered, GUARD_DURATION_MS);
  return isTriggered && !hasElapsed;
}
