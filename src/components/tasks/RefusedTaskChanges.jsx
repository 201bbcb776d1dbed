import { useSessionState } from "../../store/hooks";
import { selectRefusedTaskChanges } from "../../store/selectors/syncQueue";
import UnsentChangeCard from "../sync/UnsentChangeCard";

/** The refused changes to the task `taskId`, except uploads, which the evidence list shows. */
export default function RefusedTaskChanges({ taskId }) {
  const changes = useSessionState((state) => selectRefusedTaskChanges(state, taskId));
  return changes
    .filter((change) => !change.evidence)
    .map((change) => <UnsentChangeCard key={change.id} change={change} />);
}
