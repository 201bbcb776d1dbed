import { useState } from "react";
import { useSessionState } from "../../store/hooks";
import { selectTasksByRequirementId } from "../../store/selectors/progress";
import BottomBar from "../BottomBar";
import Button from "../Button";
import BatchCreateDialog from "../tasks/BatchCreateDialog";

const INITIAL_VALUES = { dueDate: "", priority: "med", recurrence: null };

/**
 * Creates tasks for `selectedRequirements`. Until the standard's `countWithoutTask` reaches 0,
 * `selection` stays active, and the next batch starts from the values of the last.
 */
export default function RequirementSelectionBar({
  selection,
  selectedRequirements,
  countWithoutTask,
}) {
  const tasksByRequirementId = useSessionState(selectTasksByRequirementId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [lastValues, setLastValues] = useState(INITIAL_VALUES);
  const unlinkedRequirements = selectedRequirements.filter(
    ({ id }) => !tasksByRequirementId.has(id),
  );
  const isEmpty = selectedRequirements.length === 0;

  function continueSelection({ dueDate, priority, recurrence }) {
    setLastValues({ dueDate, priority, recurrence });
    if (countWithoutTask > unlinkedRequirements.length) selection.start();
    else selection.stop();
  }

  return (
    <BottomBar
      hint={
        isEmpty ? "Choose requirements or whole chapters." : "Each requirement gets its own task."
      }
    >
      <Button
        label="Create tasks"
        icon="plus"
        isDisabled={isEmpty}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <BatchCreateDialog
          requirements={selectedRequirements}
          unlinkedRequirements={unlinkedRequirements}
          initialValues={lastValues}
          onSaved={continueSelection}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </BottomBar>
  );
}
