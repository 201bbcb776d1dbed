import { useState } from "react";
import { useAuthActions } from "../../store/hooks";
import AppText from "../AppText";
import { useToasts } from "../hooks/useToasts";
import OwnedOrganisationsDialog from "./OwnedOrganisationsDialog";
import TypedDeletionDialog from "./TypedDeletionDialog";
import UnsentChangesWarning from "./UnsentChangesWarning";

/** Deletes the account once the user has typed a word, or names the organisations that prevent it. */
export default function DeleteAccountDialog({ onDismiss }) {
  const { deleteAccount } = useAuthActions();
  const { showSuccess } = useToasts();
  const [organisationNames, setOrganisationNames] = useState(null);

  async function confirmDeletion() {
    try {
      await deleteAccount();
    } catch (error) {
      if (error.code === "last_owner") setOrganisationNames(error.organisationNames);
      throw error;
    }
    showSuccess("Your account was deleted.");
  }

  if (organisationNames) {
    return <OwnedOrganisationsDialog organisationNames={organisationNames} onDismiss={onDismiss} />;
  }
  return (
    <TypedDeletionDialog
      title="Delete your account?"
      expectedText="delete"
      mismatchMessage="Type the word delete."
      onDelete={confirmDeletion}
      onDismiss={onDismiss}
    >
      <AppText>
        You leave every organisation, and your email address and password are erased. Your name,
        comments and evidence stay in each organisation&apos;s history. It can&apos;t be undone.
      </AppText>
      <UnsentChangesWarning
        tone="danger"
        message="Unsent work is erased from this phone, and nobody will receive it."
        onDismiss={onDismiss}
      />
    </TypedDeletionDialog>
  );
}
