import { SECTORS } from "../../domain/organisations";
import { SECTOR_LABELS } from "../../lib/labels";
import ChoiceField from "../forms/ChoiceField";
import TextField from "../forms/TextField";

const SECTOR_OPTIONS = SECTORS.map((sector) => ({ value: sector, label: SECTOR_LABELS[sector] }));

/** The name and sector fields of an organisation's form. */
export default function OrganisationFields({ control, autoFocus = false }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="Your hospital, lab, school or company."
        autoCapitalize="words"
        autoComplete="organization"
        autoFocus={autoFocus}
      />
      <ChoiceField control={control} name="sector" label="Sector" options={SECTOR_OPTIONS} />
    </>
  );
}
