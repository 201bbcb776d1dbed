import { useSessionState } from "../store/hooks";
import { selectIsCreationRefused } from "../store/selectors/syncQueue";
import DeletedScreen from "./DeletedScreen";
import Header from "./Header";
import OrganisationGate from "./OrganisationGate";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";
import SectionHeader from "./SectionHeader";
import RefusedChanges from "./sync/RefusedChanges";

/**
 * Replaces the screen of the record `recordId` while the organisation loads, once the record is
 * deleted, or when its creation is refused. `recordName` is, for example, "task".
 */
export default function MissingRecordScreen({ title, recordName, recordId }) {
  const isLoaded = useSessionState((state) => state.replica.isLoaded);
  const isCreationRefused = useSessionState((state) => selectIsCreationRefused(state, recordId));
  if (isLoaded && !isCreationRefused)
    return <DeletedScreen title={title} recordName={recordName} />;
  return (
    <Screen header={<Header title={title} />}>
      <OrganisationGate>
        <ScrollContent>
          <SectionHeader title={`This ${recordName} wasn't created`} />
          <RefusedChanges recordId={recordId} />
        </ScrollContent>
      </OrganisationGate>
    </Screen>
  );
}
