import { useState } from "react";
import { useSessionState } from "../store/hooks";
import { selectRecords } from "../store/selectors/records";
import { useBlockedReason } from "./hooks/useBlockedReason";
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
 * it renders MissingRecordScreen, under `title`. `formPermission` marks a form, and is the action
 * that saving requires. An open form outlives the record, so that typed text is kept:
 * `children(record, blockedReason)` then gets the record as it was on opening.
 */
export default function RecordGate({ title, collection, recordId, formPermission, children }) {
  const record = useSessionState((state) => selectRecords(state)[collection].get(recordId));
  const [initialRecord] = useState(record);
  const recordName = RECORD_NAMES[collection];
  const blockedReason = useBlockedReason(formPermission, !record && recordName);
  if (record) return children(record, blockedReason);
  if (formPermission && initialRecord) return children(initialRecord, blockedReason);
  return <MissingRecordScreen title={title} recordName={recordName} recordId={recordId} />;
}
