import BottomBar from "../../components/BottomBar";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import RecordGate from "../../components/standards/RecordGate";
import RequirementContent from "../../components/standards/RequirementContent";
import RequirementHeader from "../../components/standards/RequirementHeader";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

const TITLE = "Requirement";

export default function RequirementDetail({ navigation, route }) {
  const { requirementId } = route.params;
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const canAddTask = useSessionState((state) => selectCan(state, "edit_tasks"));

  const footer = canAddTask && (
    <BottomBar>
      <Button
        label="Add task"
        icon="plus"
        onPress={() => navigation.navigate("TaskForm", { requirementId })}
      />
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
        </Screen>
      )}
    </RecordGate>
  );
}
