import { useState } from "react";
import { z } from "zod";
import { useAuthActions } from "../../store/hooks";
import AppText from "../AppText";
import Button from "../Button";
import Dialog from "../Dialog";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import UnsentChangesWarning from "./UnsentChangesWarning";

const CONFIRMATION_SCHEMA = z.object({
  confirmation: z.string().regex(/^\s*delete\s*$/i, "Type the word delete."),
});

/** Deletes the account once the user has typed a word, or names the organisations that prevent it. */
export default function DeleteAccountDialog({ onDismiss }) {
  const { deleteAccount } = useAuthActions();
  const { showSuccess } = useToasts();
  const form = useSchemaForm(CONFIRMATION_SCHEMA, { confirmation: "" });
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
    return (
      <Dialog
        title="You're the only Owner"
        onDismiss={onDismiss}
        footer={<Button label="OK" onPress={onDismiss} />}
      >
        {organisationNames.map((name, index) => (
          <RowContent
            key={index}
            leading={<IconTile icon="office-building-outline" />}
            title={name}
          />
        ))}
        <AppText>
          An organisation always needs an Owner. Make someone else an Owner in Members, or delete
          the organisation. Then you can delete your account.
        </AppText>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="Delete your account?"
      form={form}
      submitLabel="Delete"
      isDestructive
      shouldConfirmDiscard={false}
      onSubmit={confirmDeletion}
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
      <TextField
        control={form.control}
        name="confirmation"
        label="Type “delete” to confirm"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormDialog>
  );
}
