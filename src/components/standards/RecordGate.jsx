import { useSessionState } from "../../store/hooks";
import { selectRecords } from "../../store/selectors/records";
import DeletedScreen from "../DeletedScreen";
import Header from "../Header";
import OrganisationGate from "../OrganisationGate";
import Screen from "../Screen";

const RECORD_NAMES = {
  audits: "audit",
  auditMeetings: "meeting",
  findings: "finding",
  standards: "standard",
  chapters: "chapter",
  requirements: "requirement",
};

/**
 * Renders the screen `children(record)` while `collection` has a record with `recordId`. Otherwise
 * it renders the first load or the deleted state, under `title`.
 */
export default function RecordGate({ title, collection, recordId, children }) {
  const record = useSessionState((state) => selectRecords(state)[collection].get(recordId));
  const isLoaded = useSessionState((state) => state.replica.isLoaded);
  if (record) return children(record);
  if (isLoaded) return <DeletedScreen title={title} recordName={RECORD_NAMES[collection]} />;
  return (
    <Screen header={<Header title={title} />}>
      <OrganisationGate />
    </Screen>
  );
}
