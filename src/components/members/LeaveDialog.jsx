import { isLastOwner } from "../../domain/permissions";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectActiveMembers, selectOrganisation } from "../../store/selectors/organisations";
import ConfirmDialog from "../ConfirmDialog";
import { useToasts } from "../hooks/useToasts";
import LastOwnerDialog from "./LastOwnerDialog";

/** Removes the user from the open organisation, after asking. */
export default function LeaveDialog({ onDismiss }) {
  const { leaveOrganisation } = useActions();
  const { showSuccess } = useToasts();
  const userId = useAuthState((state) => state.user.id);
  const name = useSessionState((state) => selectOrganisation(state)?.name);
  const isOnlyOwner = useSessionState((state) => isLastOwner(selectActiveMembers(state), userId));
  if (isOnlyOwner) return <LastOwnerDialog onDismiss={onDismiss} />;

  async function confirmLeaving() {
    await leaveOrganisation();
    showSuccess(`You've left ${name}.`);
  }

  return (
    <ConfirmDialog
      title={`Leave ${name}?`}
      message="It will be removed from this phone, and your unfinished tasks will need a new assignee. To come back, you'll need a new invite."
      confirmLabel="Leave"
      isDestructive
      onConfirm={confirmLeaving}
      onDismiss={onDismiss}
    />
  );
}
