import { useWatch } from "react-hook-form";
import { hasPermission, isLastOwner } from "../../domain/permissions";
import { inviteSchema } from "../../domain/validation";
import { formatCount } from "../../lib/format";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectToDoCount } from "../../store/selectors/members";
import { selectActiveMembers } from "../../store/selectors/organisations";
import { selectMembersById } from "../../store/selectors/records";
import FormDialog from "../forms/FormDialog";
import { useBlockedReason } from "../hooks/useBlockedReason";
import { useSchemaForm } from "../hooks/useSchemaForm";
import LastOwnerDialog from "./LastOwnerDialog";
import RoleField from "./RoleField";

const roleSchema = inviteSchema.pick({ role: true });

function getWarning({ member, newRole, isCurrentUser, toDoCount }) {
  if (newRole === member.role) return null;
  const warnings = [
    isCurrentUser && "You'll no longer manage members or the organisation.",
    toDoCount > 0 &&
      !hasPermission(newRole, "be_assignee") &&
      `Auditors can't be given tasks, so ${formatCount(toDoCount, "task")} will need a new assignee.`,
  ];
  return warnings.filter(Boolean).join(" ");
}

/** Changes the role of `member`. */
export default function RoleDialog({ member, onDismiss }) {
  const { changeMemberRole } = useActions();
  const isCurrentUser = useAuthState((state) => state.user.id === member.userId);
  const isOnlyOwner = useSessionState((state) =>
    isLastOwner(selectActiveMembers(state), member.userId),
  );
  const toDoCount = useSessionState((state) => selectToDoCount(state, member.userId));
  const isRemoved = useSessionState(
    (state) => selectMembersById(state).get(member.userId)?.status === "removed",
  );
  const roleReason = useBlockedReason("manage_members");
  const form = useSchemaForm(roleSchema, { role: member.role });
  const newRole = useWatch({ control: form.control, name: "role" });
  if (isOnlyOwner) return <LastOwnerDialog onDismiss={onDismiss} />;

  const warning = getWarning({ member, newRole, isCurrentUser, toDoCount });
  return (
    <FormDialog
      title={`Change role for ${member.displayName}`}
      form={form}
      submitLabel="Change role"
      onSubmit={({ role }) => changeMemberRole(member.userId, role)}
      onDismiss={onDismiss}
      shouldConfirmDiscard={false}
      warning={warning}
      blockedReason={isRemoved ? `${member.displayName} is no longer a member` : roleReason}
    >
      <RoleField control={form.control} />
    </FormDialog>
  );
}
