import { useWatch } from "react-hook-form";
import { RECURRENCES } from "../../domain/tasks";
import { getRecurrenceLabel } from "../../lib/labels";
import ChoiceField from "../forms/ChoiceField";

const OPTIONS = [null, ...RECURRENCES].map((value) => ({
  value,
  label: getRecurrenceLabel(value),
}));
const HINT = "Once accepted, the next one is created, counting from the due date.";

/** The chips for the field "recurrence" of a form's `control`. */
export default function RecurrenceField({ control }) {
  const recurrence = useWatch({ control, name: "recurrence" });
  return (
    <ChoiceField
      control={control}
      name="recurrence"
      label="Repeats"
      hint={recurrence ? HINT : undefined}
      options={OPTIONS}
    />
  );
}
