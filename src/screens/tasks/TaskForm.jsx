import { useAuditBlockedReason } from "../../components/audits/useAuditBlockedReason";
import DateField from "../../components/forms/DateField";
import FormScreen from "../../components/forms/FormScreen";
import PickerField from "../../components/forms/PickerField";
import TextField from "../../components/forms/TextField";
import { useDraftForm } from "../../components/hooks/useDraftForm";
import AssigneeField from "../../components/tasks/AssigneeField";
import PriorityField from "../../components/tasks/PriorityField";
import RecurrenceField from "../../components/tasks/RecurrenceField";
import { getCorrectiveTaskValues } from "../../domain/audits";
import { MAX_LINKED_REQUIREMENT_COUNT } from "../../domain/limits";
import { createTaskSchema, taskSchema } from "../../domain/validation";
import { useActions, useSessionState } from "../../store/hooks";
import { selectFindingsById } from "../../store/selectors/audits";
import {
  selectRequirementsById,
  selectTasksById,
  selectToday,
} from "../../store/selectors/records";
import { selectRequirementOptions } from "../../store/selectors/taskDetail";

const FIELD_BY_ERROR_CODE = {
  due_date_in_past: "dueDate",
  invalid_assignee: "assigneeId",
  assignee_locked: "assigneeId",
  requirement_locked: "requirementIds",
};

function getInitialValues(task, requirementId) {
  return {
    title: task?.title ?? "",
    description: task?.description ?? "",
    requirementIds: task?.requirementIds ?? (requirementId ? [requirementId] : []),
    assigneeId: task?.assigneeId ?? "",
    recurrence: task?.recurrence ?? null,
    dueDate: task?.dueDate ?? "",
    priority: task?.priority ?? "med",
  };
}

/**
 * Edits the task `taskId`, or creates one, which starts linked to `requirementId` if given.
 * With `findingId` the new task is that finding's corrective task.
 */
export default function TaskForm({ navigation, route }) {
  const { taskId, findingId, requirementId } = route.params ?? {};
  const { createTask, updateTask } = useActions();
  const task = useSessionState((state) => selectTasksById(state).get(taskId));
  const finding = useSessionState((state) => selectFindingsById(state).get(findingId));
  const today = useSessionState(selectToday);
  const requirementsById = useSessionState(selectRequirementsById);
  const requirementOptions = useSessionState(selectRequirementOptions);
  const initialValues = {
    ...getInitialValues(task, requirementId),
    ...(finding && getCorrectiveTaskValues(finding)),
  };
  const deletedRecordName = (taskId && !task && "task") || (findingId && !finding && "finding");
  const blockedReason = useAuditBlockedReason(
    finding?.auditId,
    findingId ? "record_audits" : "edit_tasks",
    deletedRecordName,
  );
  const { form, draft, originalValues } = useDraftForm(
    taskId ? taskSchema : createTaskSchema(today),
    initialValues,
    { draftName: `task/${taskId ?? `new/${findingId ?? requirementId ?? ""}`}` },
  );
  const { control } = form;

  // A requirement that is deleted after it was picked leaves the picker, so it cannot be deselected.
  const dropDeletedLinks = (values) => ({
    ...values,
    requirementIds: values.requirementIds.filter((id) => requirementsById.has(id)),
  });

  const saveTask = (values) =>
    taskId
      ? updateTask(taskId, dropDeletedLinks(values), dropDeletedLinks(originalValues))
      : createTask({ ...dropDeletedLinks(values), findingId });

  // The list behind the form may not include a task for someone else, so that task opens instead.
  function leaveForm(createdTaskId) {
    if (taskId || requirementId || findingId) navigation.goBack();
    else navigation.replace("TaskDetail", { taskId: createdTaskId });
  }

  const newTaskTitle = findingId ? "Corrective task" : "New task";
  return (
    <FormScreen
      title={taskId ? "Edit task" : newTaskTitle}
      form={form}
      draft={draft}
      blockedReason={blockedReason}
      submitLabel={taskId ? "Save changes" : "Create task"}
      onSubmit={saveTask}
      onSaved={leaveForm}
      fieldByErrorCode={FIELD_BY_ERROR_CODE}
    >
      <TextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={findingId ? "What should be done?" : "What should the evidence show?"}
        multiline
      />
      <PickerField
        control={control}
        name="requirementIds"
        label="Requirements"
        hint="A task counts towards compliance only if it is linked."
        options={requirementOptions}
        isMultiple
        maxCount={MAX_LINKED_REQUIREMENT_COUNT}
        searchPlaceholder="Find a code or word"
        emptyMessage="Add requirements to a standard, then link them here."
      />
      <AssigneeField control={control} task={task} />
      <DateField
        control={control}
        name="dueDate"
        label="Due date"
        minDate={taskId ? undefined : today}
      />
      <PriorityField control={control} />
      {/* The series of an accepted task continues in its next occurrence. */}
      {task?.status !== "accepted" && <RecurrenceField control={control} />}
    </FormScreen>
  );
}
