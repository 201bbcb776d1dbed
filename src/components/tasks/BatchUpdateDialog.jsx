import { isChangeableInBatch } from "../../domain/taskBatches";
import { taskSchema } from "../../domain/validation";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import DateField from "../forms/DateField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";
import AssigneeField from "./AssigneeField";

const TEXT_BY_FIELD = {
  assigneeId: {
    action: "Reassign",
    outcome: "reassigned",
    skipReason: "awaiting review or accepted",
  },
  dueDate: { action: "Reschedule", outcome: "rescheduled", skipReason: "accepted" },
};

/** Gives `tasks` one new value in `field`, "assigneeId" or "dueDate", then calls `onSaved`. */
export default function BatchUpdateDialog({ tasks, field, onSaved, onDismiss }) {
  const { updateTasks } = useActions();
  const { showSuccess } = useToasts();
  const today = useSessionState(selectToday);
  const form = useSchemaForm(taskSchema.pick({ [field]: true }), { [field]: "" });
  const { action, outcome, skipReason } = TEXT_BY_FIELD[field];
  const changeableTasks = tasks.filter((task) => isChangeableInBatch(task, [field]));
  const countText = formatCount(changeableTasks.length, "task");
  const skippedCount = tasks.length - changeableTasks.length;
  const skipText =
    skippedCount > 0
      ? `${formatCount(skippedCount, "task is", "tasks are")} skipped: already ${skipReason}.`
      : "";

  async function saveChange(changes) {
    await updateTasks(tasks, changes);
    showSuccess(`${countText} ${outcome}. ${skipText}`.trim());
    onSaved();
  }

  return (
    <FormDialog
      title={`${action} ${countText}`}
      form={form}
      submitLabel={action}
      warning={skipText}
      shouldConfirmDiscard={false}
      onSubmit={saveChange}
      onDismiss={onDismiss}
    >
      {field === "assigneeId" ? (
        <AssigneeField control={form.control} />
      ) : (
        <DateField
          control={form.control}
          name="dueDate"
          label="Due date"
          minDate={today}
          hint={
            changeableTasks.some((task) => task.recurrence)
              ? "Tasks that repeat will count from the new date."
              : undefined
          }
        />
      )}
    </FormDialog>
  );
}
