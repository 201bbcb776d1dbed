import { useState } from "react";
import BottomBar from "../../components/BottomBar";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Screen from "../../components/Screen";
import RecordGate from "../../components/RecordGate";
import RequirementContent from "../../components/standards/RequirementContent";
import RequirementHeader from "../../components/standards/RequirementHeader";
import TaskLinkDialog from "../../components/standards/TaskLinkDialog";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";

const TITLE = "Requirement";

export default function RequirementDetail({ navigation, route }) {
  const { requirementId } = route.params;
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const canAddTask = useSessionState((state) => selectCan(state, "edit_tasks"));
  const hasTasks = useSessionState((state) => selectTasksById(state).size > 0);
  const [isLinking, setIsLinking] = useState(false);

  const footer = canAddTask && (
    <BottomBar>
      <ButtonRow>
        {hasTasks && (
          <Button variant="secondary" label="Link or unlink" onPress={() => setIsLinking(true)} />
        )}
        <Button
          label="Add task"
          icon="plus"
          onPress={() => navigation.navigate("TaskForm", { requirementId })}
        />
      </ButtonRow>
    </BottomBar>
  );
  return (
    <RecordGate title={TITLE} collection="requirements" recordId={requirementId}>
      {(requirement) => (
        <Screen
          header={<RequirementHeader title={TITLE} requirement={requirement} canEdit={canEdit} />}
          footer={footer}
        >
          <RequirementContent requirement={requirement} />
          {isLinking && (
            <TaskLinkDialog requirementId={requirementId} onDismiss={() => setIsLinking(false)} />
          )}
        </Screen>
      )}
    </RecordGate>
  );
}
