import { useSessionState } from "../../store/hooks";
import { selectRecords } from "../../store/selectors/records";
import MissingRecordScreen from "../MissingRecordScreen";

const RECORD_NAMES = {
  audits: "audit",
  findings: "finding",
  standards: "standard",
  chapters: "chapter",
  requirements: "requirement",
};

/**
 * Renders the screen `children(record)` while `collection` has a record with `recordId`. Otherwise
 * it renders MissingRecordScreen, under `title`.
 */
export default function RecordGate({ title, collection, recordId, children }) {
  const record = useSessionState((state) => selectRecords(state)[collection].get(recordId));
  if (record) return children(record);
  return (
    <MissingRecordScreen title={title} recordName={RECORD_NAMES[collection]} recordId={recordId} />
  );
}
