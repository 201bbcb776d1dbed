import { PRIORITIES } from "../../domain/tasks";
import { PRIORITY_LABELS } from "../../lib/labels";
import ChoiceField from "../forms/ChoiceField";

const OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

/** The chips for the field "priority" of a form's `control`. */
export default function PriorityField({ control }) {
  return <ChoiceField control={control} name="priority" label="Priority" options={OPTIONS} />;
}
