import { useSessionState } from "../../store/hooks";
import { selectRefusedChanges } from "../../store/selectors/syncQueue";
import UnsentChangeCard from "./UnsentChangeCard";

/** The refused changes within the record `recordId`, except uploads, which evidence rows show. */
export default function RefusedChanges({ recordId }) {
  const changes = useSessionState((state) => selectRefusedChanges(state, recordId));
  return changes
    .filter((change) => !change.evidence)
    .map((change) => <UnsentChangeCard key={change.id} change={change} />);
}
