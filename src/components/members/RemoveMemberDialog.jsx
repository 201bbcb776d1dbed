import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectToDoCount } from "../../store/selectors/members";
import Callout from "../Callout";
import ConfirmDialog from "../ConfirmDialog";

/** Removes `member` from the open organisation, after asking. */
export default function RemoveMemberDialog({ member, onDismiss }) {
  const { removeMember } = useActions();
  const toDoCount = useSessionState((state) => selectToDoCount(state, member.userId));
  return (
    <ConfirmDialog
      title={`Remove ${member.displayName}?`}
      message="They lose access at once. Their name and evidence stay in the history."
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => removeMember(member.userId)}
      onDismiss={onDismiss}
    >
      {toDoCount > 0 && (
        <Callout
          icon="alert-outline"
          message={`${formatCount(toDoCount, "task")} will need a new assignee.`}
        />
      )}
    </ConfirmDialog>
  );
}
