import { useState } from "react";
import { isChangeableInBatch } from "../../domain/taskBatches";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import BatchUpdateDialog from "./BatchUpdateDialog";

function getHint(tasks, canReassign, canReschedule) {
  if (tasks.length === 0) return "Choose the tasks to change.";
  if (!canReschedule) return "Accepted tasks can't be reassigned or rescheduled.";
  return canReassign ? undefined : "Tasks awaiting review can't be reassigned.";
}

/** The actions on the selected `tasks`. `onDone` follows a change. */
export default function TaskSelectionBar({ tasks, onDone }) {
  const [editedField, setEditedField] = useState(null);
  const canReassign = tasks.some((task) => isChangeableInBatch(task, ["assigneeId"]));
  const canReschedule = tasks.some((task) => isChangeableInBatch(task, ["dueDate"]));

  return (
    <BottomBar hint={getHint(tasks, canReassign, canReschedule)}>
      <ButtonRow>
        <Button
          label="Reassign"
          icon="account-switch-outline"
          isDisabled={!canReassign}
          onPress={() => setEditedField("assigneeId")}
        />
        <Button
          label="Reschedule"
          icon="calendar-outline"
          isDisabled={!canReschedule}
          onPress={() => setEditedField("dueDate")}
        />
      </ButtonRow>
      {editedField && (
        <BatchUpdateDialog
          tasks={tasks}
          field={editedField}
          onSaved={onDone}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </BottomBar>
  );
}
