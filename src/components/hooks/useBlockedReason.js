import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

/**
 * Returns the `blockedReason` of an open form, or null while it can be saved. `permission` is the
 * action that saving requires, if any. `deletedRecordName`, such as "task", is falsy until the
 * record that the form needs is deleted.
 */
export function useBlockedReason(permission, deletedRecordName) {
  const isAllowed = useSessionState((state) => !permission || selectCan(state, permission));
  // A role change also removes unreadable records, so it takes precedence over a deletion.
  if (!isAllowed) return "Your role no longer allows this";
  return deletedRecordName ? `This ${deletedRecordName} was deleted` : null;
}
