import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectToDoCount } from "../../store/selectors/members";
import { selectCan } from "../../store/selectors/organisations";
import Button from "../Button";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import ReassignDialog from "./ReassignDialog";

/** A `member` with unfinished tasks who can no longer be an assignee. Editors get Reassign. */
export default function FormerAssigneeRow({ member, onOpenDialog }) {
  const canEditTasks = useSessionState((state) => selectCan(state, "edit_tasks"));
  const toDoCount = useSessionState((state) => selectToDoCount(state, member.userId));
  const reason = member.status === "removed" ? "no longer a member" : "now an Auditor";
  return (
    <RowContent
      leading={<IconTile icon="account-alert-outline" tone="warning" isRound />}
      title={member.displayName}
      subtitle={`${formatCount(toDoCount, "task")} · ${reason}`}
      trailing={
        canEditTasks && (
          <Button
            variant="link"
            label="Reassign"
            accessibilityLabel={`Reassign tasks of ${member.displayName}`}
            onPress={() => onOpenDialog(ReassignDialog, { member })}
          />
        )
      }
    />
  );
}
