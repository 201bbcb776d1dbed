import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useActions, useSessionState } from "../../store/hooks";
import { selectTasksById } from "../../store/selectors/records";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import { useAsyncAction } from "../hooks/useAsyncAction";
import TaskLinkDialog from "./TaskLinkDialog";

/** Adds and links the tasks of `requirement`, or makes one that is not applicable count again. */
export default function RequirementActionBar({ requirement, onEditReason }) {
  const { id: requirementId, code, applicable } = requirement;
  const navigation = useNavigation();
  const { updateRequirement } = useActions();
  const hasTasks = useSessionState((state) => selectTasksById(state).size > 0);
  const [isLinking, setIsLinking] = useState(false);
  const [markApplicable] = useAsyncAction(
    () => updateRequirement(requirementId, { applicable: true }),
    { successMessage: `${code} counts towards compliance again.` },
  );

  return (
    <BottomBar>
      {applicable ? (
        <ButtonRow>
          {hasTasks && (
            <Button variant="secondary" label="Link tasks" onPress={() => setIsLinking(true)} />
          )}
          <Button
            label="Add task"
            icon="plus"
            onPress={() => navigation.navigate("TaskForm", { requirementId })}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button variant="secondary" label="Edit reason" onPress={onEditReason} />
          <Button variant="secondary" label="Mark applicable" onPress={markApplicable} />
        </ButtonRow>
      )}
      {isLinking && (
        <TaskLinkDialog requirementId={requirementId} onDismiss={() => setIsLinking(false)} />
      )}
    </BottomBar>
  );
}
