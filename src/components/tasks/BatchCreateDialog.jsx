import { useState } from "react";
import { useWatch } from "react-hook-form";
import { createTaskBatchSchema } from "../../domain/validation";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import Callout from "../Callout";
import ChoiceField from "../forms/ChoiceField";
import DateField from "../forms/DateField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";
import AssigneeField from "./AssigneeField";
import PriorityField from "./PriorityField";
import RecurrenceField from "./RecurrenceField";

const SKIP_OPTIONS = [
  { value: true, label: "Skip" },
  { value: false, label: "Add another" },
];
const FIELD_BY_ERROR_CODE = { due_date_in_past: "dueDate", invalid_assignee: "assigneeId" };

/**
 * Creates a task for each of `requirements`, or only for the `unlinkedRequirements` among them,
 * which have none. `onSaved` then gets the values that the tasks share.
 */
export default function BatchCreateDialog({
  requirements: currentRequirements,
  unlinkedRequirements: currentUnlinkedRequirements,
  initialValues,
  onSaved,
  onDismiss,
}) {
  // Snapshots from the first render, so that the count in the title is the count created.
  const [requirements] = useState(currentRequirements);
  const [unlinkedRequirements] = useState(currentUnlinkedRequirements);
  const { createTasks } = useActions();
  const { showSuccess } = useToasts();
  const today = useSessionState(selectToday);
  const form = useSchemaForm(createTaskBatchSchema(today), {
    ...initialValues,
    assigneeId: "",
    skipsLinked: unlinkedRequirements.length > 0,
  });
  const { control } = form;
  const skipsLinked = useWatch({ control, name: "skipsLinked" });
  const targetRequirements = skipsLinked ? unlinkedRequirements : requirements;
  const countText = formatCount(targetRequirements.length, "task");
  const linkedCount = requirements.length - unlinkedRequirements.length;

  async function saveTasks({ skipsLinked: _skipsLinked, ...values }) {
    await createTasks(targetRequirements, values);
    showSuccess(`${countText} created.`);
    onSaved(values);
  }

  return (
    <FormDialog
      title={`Create ${countText}`}
      form={form}
      submitLabel="Create"
      fieldByErrorCode={FIELD_BY_ERROR_CODE}
      shouldConfirmDiscard={false}
      onSubmit={saveTasks}
      onDismiss={onDismiss}
    >
      {linkedCount > 0 && unlinkedRequirements.length > 0 && (
        <ChoiceField
          control={control}
          name="skipsLinked"
          label={`${formatCount(linkedCount, "requirement already has", "requirements already have")} a task`}
          options={SKIP_OPTIONS}
        />
      )}
      {unlinkedRequirements.length === 0 && (
        <Callout message="Everything you chose already has a task. This adds another." />
      )}
      <AssigneeField control={control} />
      <DateField control={control} name="dueDate" label="Due date" minDate={today} />
      <PriorityField control={control} />
      <RecurrenceField control={control} />
    </FormDialog>
  );
}
