import { selectRecords } from "../../store/selectors/records";

const SCREEN_BY_RECORD_TYPE = {
  standards: { collection: "standards", name: "StandardDetail", idParam: "standardId" },
  requirements: { collection: "requirements", name: "RequirementDetail", idParam: "requirementId" },
  tasks: { collection: "tasks", name: "TaskDetail", idParam: "taskId" },
  audits: { collection: "audits", name: "AuditDetail", idParam: "auditId" },
  audit_meetings: { collection: "auditMeetings", name: "MeetingDetail", idParam: "meetingId" },
  findings: { collection: "findings", name: "FindingDetail", idParam: "findingId" },
  training_sessions: {
    collection: "trainingSessions",
    name: "TrainingDetail",
    idParam: "sessionId",
  },
};

/** True if the record of an entry has a screen and has not been deleted. */
export function selectHasEntryRoute(state, { recordType, recordId }) {
  const screen = SCREEN_BY_RECORD_TYPE[recordType];
  return screen !== undefined && selectRecords(state)[screen.collection].has(recordId);
}

/** Returns the `[routeName, params]` of the screen that shows an entry's record. */
export function getEntryRoute({ recordType, recordId }) {
  const { name, idParam } = SCREEN_BY_RECORD_TYPE[recordType];
  return [name, { [idParam]: recordId }];
}
