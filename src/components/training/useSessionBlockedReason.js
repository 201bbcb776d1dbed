import { useSessionState } from "../../store/hooks";
import { selectTrainingSessionsById } from "../../store/selectors/training";
import { useBlockedReason } from "../hooks/useBlockedReason";

/** useBlockedReason for a form of the training session `sessionId`, which a new one lacks. */
export function useSessionBlockedReason(sessionId, permission) {
  const exists = useSessionState((state) => selectTrainingSessionsById(state).has(sessionId));
  return useBlockedReason(permission, Boolean(sessionId) && !exists && "session");
}
