import { useNavigation } from "@react-navigation/native";
import { hasPermission } from "../../domain/permissions";
import { needsNewAssignee } from "../../domain/tasks";
import { useSessionState } from "../../store/hooks";
import { selectRole } from "../../store/selectors/organisations";
import { selectMembersById } from "../../store/selectors/records";
import { selectHasReviewer } from "../../store/selectors/taskDetail";
import { selectDisplayName } from "../../store/selectors/tasks";
import Callout from "../Callout";

/** The warning for a blocked `task`: it has no valid assignee, or no eligible reviewer. */
export default function TaskNotices({ task }) {
  const navigation = useNavigation();
  const role = useSessionState(selectRole);
  const assigneeName = useSessionState((state) => selectDisplayName(state, task.assigneeId));
  const isUnassigned = useSessionState((state) => needsNewAssignee(task, selectMembersById(state)));
  const hasReviewer = useSessionState((state) => selectHasReviewer(state, task));

  if (isUnassigned) {
    const canReassign = hasPermission(role, "edit_tasks");
    const nextStep = canReassign ? "" : " An Owner or Consultant can reassign it.";
    return (
      <Callout
        icon="account-alert-outline"
        title="Needs a new assignee"
        message={`${assigneeName} can no longer do this task.${nextStep}`}
        action={
          canReassign && {
            label: "Reassign",
            onPress: () => navigation.navigate("TaskForm", { taskId: task.id }),
          }
        }
      />
    );
  }
  if (hasReviewer || task.status === "accepted") return null;
  return (
    <Callout
      icon="account-search-outline"
      title="Nobody else can review this"
      message="People can't accept their own work. This needs another Owner, a Consultant or an Auditor."
      action={
        hasPermission(role, "manage_members") && {
          label: "Invite a reviewer",
          icon: "account-plus-outline",
          onPress: () => navigation.navigate("InviteForm", { role: "consultant" }),
        }
      }
    />
  );
}
