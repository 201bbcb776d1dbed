import { useState } from "react";
import { useSessionState } from "../store/hooks";
import { selectRecords } from "../store/selectors/records";
import DeletedRecordCallout from "./forms/DeletedRecordCallout";
import MissingRecordScreen from "./MissingRecordScreen";

const RECORD_NAMES = {
  audits: "audit",
  findings: "finding",
  standards: "standard",
  chapters: "chapter",
  requirements: "requirement",
};

/**
 * Renders the screen `children(record)` while `collection` has a record with `recordId`. Otherwise
 * it renders MissingRecordScreen, under `title`. With `isForm`, a screen that is already open
 * outlives the record, so that typed text is kept: `children(record, notice)` then gets the record
 * as it was on opening, and a notice to show.
 */
export default function RecordGate({ title, collection, recordId, isForm = false, children }) {
  const record = useSessionState((state) => selectRecords(state)[collection].get(recordId));
  const [initialRecord] = useState(record);
  const recordName = RECORD_NAMES[collection];
  if (record) return children(record);
  if (isForm && initialRecord) {
    return children(initialRecord, <DeletedRecordCallout recordName={recordName} />);
  }
  return <MissingRecordScreen title={title} recordName={recordName} recordId={recordId} />;
}
