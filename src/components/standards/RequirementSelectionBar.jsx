import { useState } from "react";
import { useSessionState } from "../../store/hooks";
import { selectTasksByRequirementId } from "../../store/selectors/progress";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import { useToasts } from "../hooks/useToasts";
import BatchCreateDialog from "../tasks/BatchCreateDialog";

const INITIAL_VALUES = { dueDate: "", priority: "med", recurrence: null };
// Each requirement is one queued mutation and one request.
const MAX_NOT_APPLICABLE_COUNT = 200;

/**
 * Creates tasks for `selectedRequirements`, or marks them as not applicable. After creating tasks,
 * `selection` stays active until the standard's `countWithoutTask` reaches 0, and the next batch
 * starts from the values of the last.
 */
export default function RequirementSelectionBar({
  selection,
  selectedRequirements,
  countWithoutTask,
  onMarkNotApplicable,
}) {
  const tasksByRequirementId = useSessionState(selectTasksByRequirementId);
  const { showNotice } = useToasts();
  const [isCreatingTasks, setIsCreatingTasks] = useState(false);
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

  function openReasonDialog() {
    if (selectedRequirements.length <= MAX_NOT_APPLICABLE_COUNT) onMarkNotApplicable();
    else showNotice(`Mark up to ${MAX_NOT_APPLICABLE_COUNT} as not applicable at a time.`);
  }

  return (
    <BottomBar hint={isEmpty && "Choose requirements or whole chapters."}>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Not applicable"
          isDisabled={isEmpty}
          onPress={openReasonDialog}
        />
        <Button
          label="Create tasks"
          isDisabled={isEmpty}
          onPress={() => setIsCreatingTasks(true)}
        />
      </ButtonRow>
      {isCreatingTasks && (
        <BatchCreateDialog
          requirements={selectedRequirements}
          unlinkedRequirements={unlinkedRequirements}
          initialValues={lastValues}
          onSaved={continueSelection}
          onDismiss={() => setIsCreatingTasks(false)}
        />
      )}
    </BottomBar>
  );
}
