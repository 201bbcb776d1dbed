import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import { useToasts } from "../hooks/useToasts";
import TypedDeletionDialog from "./TypedDeletionDialog";

/** Deletes the open organisation once the user has typed its `name`. */
export default function DeleteOrganisationDialog({ name, onDismiss }) {
  const { deleteOrganisation } = useActions();
  const { showSuccess } = useToasts();

  async function confirmDeletion() {
    await deleteOrganisation();
    showSuccess(`${name} was deleted.`);
  }

  return (
    <TypedDeletionDialog
      title={`Delete ${name}?`}
      expectedText={name}
      mismatchMessage="That isn't the organisation's name."
      onDelete={confirmDeletion}
      onDismiss={onDismiss}
    >
      <AppText>
        This deletes its standards, tasks, evidence and history for every member. It can&apos;t be
        undone.
      </AppText>
    </TypedDeletionDialog>
  );
}
