import { z } from "zod";
import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";

function createConfirmationSchema(organisationName) {
  const normalise = (text) => text.normalize().trim().toLowerCase();
  return z.object({
    typedName: z
      .string()
      .refine(
        (typedName) => normalise(typedName) === normalise(organisationName),
        "That isn't the organisation's name.",
      ),
  });
}

/** Deletes the open organisation once the user has typed its `name`. */
export default function DeleteOrganisationDialog({ name, onDismiss }) {
  const { deleteOrganisation } = useActions();
  const { showSuccess } = useToasts();
  const form = useSchemaForm(createConfirmationSchema(name), { typedName: "" });

  async function confirmDeletion() {
    await deleteOrganisation();
    showSuccess(`${name} was deleted.`);
  }

  return (
    <FormDialog
      title={`Delete ${name}?`}
      form={form}
      submitLabel="Delete"
      isDestructive
      shouldConfirmDiscard={false}
      onSubmit={confirmDeletion}
      onDismiss={onDismiss}
    >
      <AppText>
        This deletes its standards, tasks, evidence and history for every member. It can&apos;t be
        undone.
      </AppText>
      <TextField
        control={form.control}
        name="typedName"
        label={`Type “${name}” to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormDialog>
  );
}
