import { organisationSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import FormScreen from "../forms/FormScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";
import OrganisationFields from "./OrganisationFields";

/** Creates an organisation and opens it. */
export default function OrganisationCreateForm() {
  const { createOrganisation, openOrganisation } = useActions();
  const form = useSchemaForm(organisationSchema, { name: "", sector: "" });
  return (
    <FormScreen
      title="New organisation"
      form={form}
      submitLabel="Create organisation"
      onSubmit={createOrganisation}
      onSaved={openOrganisation}
    >
      <OrganisationFields control={form.control} autoFocus />
      <AppText variant="secondary">
        You&apos;ll be its Owner. It starts in this phone&apos;s time zone, and you can choose
        another later.
      </AppText>
    </FormScreen>
  );
}
