import { useState } from "react";
import { organisationSchema } from "../../domain/validation";
import { useActions, useServices } from "../../store/hooks";
import FormScreen from "../forms/FormScreen";
import PickerField from "../forms/PickerField";
import { useBlockedReason } from "../hooks/useBlockedReason";
import { useSchemaForm } from "../hooks/useSchemaForm";
import OrganisationFields from "./OrganisationFields";
import { getTimeZoneOptions } from "./timeZoneOptions";

/** Edits the open `organisation`. */
export default function OrganisationEditForm({ organisation }) {
  const { getTimeZone } = useServices();
  const { updateOrganisation } = useActions();
  const { name, sector, timeZone } = organisation;
  const [baseValues] = useState({ name, sector, timeZone });
  const [timeZoneOptions] = useState(() => getTimeZoneOptions(timeZone, getTimeZone()));
  const blockedReason = useBlockedReason("manage_organisation");
  const form = useSchemaForm(organisationSchema, baseValues);

  return (
    <FormScreen
      title="Edit organisation"
      form={form}
      blockedReason={blockedReason}
      submitLabel="Save changes"
      onSubmit={(values) => updateOrganisation(values, baseValues)}
    >
      <OrganisationFields control={form.control} />
      <PickerField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="A task becomes overdue at midnight in this time zone."
        options={timeZoneOptions}
        searchPlaceholder="Find a city or country"
      />
    </FormScreen>
  );
}
