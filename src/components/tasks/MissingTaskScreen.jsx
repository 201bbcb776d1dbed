import { useSessionState } from "../../store/hooks";
import { selectIsCreationRefused } from "../../store/selectors/taskDetail";
import DeletedScreen from "../DeletedScreen";
import Header from "../Header";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";
import SectionHeader from "../SectionHeader";
import RefusedTaskChanges from "./RefusedTaskChanges";

/** Replaces the screen of the task `taskId` once it is deleted, or its creation is refused. */
export default function MissingTaskScreen({ taskId }) {
  const isCreationRefused = useSessionState((state) => selectIsCreationRefused(state, taskId));
  if (!isCreationRefused) return <DeletedScreen title="Task" recordName="task" />;
  return (
    <Screen header={<Header title="Task" />}>
      <ScrollContent>
        <SectionHeader title="This task wasn't created" />
        <RefusedTaskChanges taskId={taskId} />
      </ScrollContent>
    </Screen>
  );
}
