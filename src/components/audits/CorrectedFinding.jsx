import { useSessionState } from "../../store/hooks";
import { selectFindingsById } from "../../store/selectors/audits";
import SectionHeader from "../SectionHeader";
import FindingRow from "./FindingRow";
import TextSection from "./TextSection";

/** The finding that `task` corrects and its root cause, each if there is one. */
export default function CorrectedFinding({ task }) {
  const finding = useSessionState((state) => selectFindingsById(state).get(task.findingId));
  return (
    <>
      {finding && <SectionHeader title="Corrects this finding" />}
      {finding && <FindingRow finding={finding} isFirst isLast showsAudit />}
      {task.rootCause ? <TextSection title="Root cause" text={task.rootCause} /> : null}
    </>
  );
}
