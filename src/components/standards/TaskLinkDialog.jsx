import { useMemo, useState } from "react";
import { getErrorMessage } from "../../lib/errorMessages";
import { useActions, useSessionState } from "../../store/hooks";
import { selectRequirementTasks } from "../../store/selectors/requirements";
import { selectTaskOptions } from "../../store/selectors/taskLists";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Dialog from "../Dialog";
import ErrorText from "../ErrorText";
import PickerList from "../forms/PickerList";
import { useAsyncAction } from "../hooks/useAsyncAction";

/** Links tasks of any standard to the requirement with `requirementId`, and unlinks them. */
export default function TaskLinkDialog({ requirementId, onDismiss }) {
  const { setTaskLink } = useActions();
  const allOptions = useSessionState(selectTaskOptions);
  const linkedTasks = useSessionState((state) => selectRequirementTasks(state, requirementId));
  const [initialIds] = useState(() => linkedTasks.map(({ id }) => id));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [error, setError] = useState(null);
  const options = useMemo(() => {
    const wasLinked = (option) => initialIds.includes(option.value);
    return allOptions.filter(wasLinked).concat(allOptions.filter((option) => !wasLinked(option)));
  }, [allOptions, initialIds]);

  const toggleTask = (id) =>
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((item) => item !== id) : [...ids, id]));

  const [saveLinks, isSaving] = useAsyncAction(
    async () => {
      for (const { value: id } of options) {
        const isLinked = selectedIds.includes(id);
        if (isLinked !== initialIds.includes(id)) await setTaskLink(id, requirementId, isLinked);
      }
      onDismiss();
    },
    { onError: setError },
  );

  const footer = (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onDismiss} />
        <Button label="Save" isBusy={isSaving} onPress={() => saveLinks()} />
      </ButtonRow>
    </>
  );
  return (
    <Dialog title="Tasks that prove this" isFullHeight onDismiss={onDismiss} footer={footer}>
      <PickerList
        options={options}
        selectedValues={selectedIds}
        isMultiple
        maxCount={Infinity}
        searchPlaceholder="Find a task or code"
        emptyMessage="There are no tasks yet."
        onPressOption={toggleTask}
      />
    </Dialog>
  );
}
