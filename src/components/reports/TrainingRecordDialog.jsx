import { useActions, useSessionState } from "../../store/hooks";
import { selectUnsentTrainingCount } from "../../store/selectors/reports";
import ReportDialog from "./ReportDialog";

export default function TrainingRecordDialog({ session, onDismiss }) {
  const { shareTrainingRecord } = useActions();
  const unsentCount = useSessionState((state) => selectUnsentTrainingCount(state, session.id));
  return (
    <ReportDialog
      title="Training record"
      subject={session.topic}
      contents="Attendance, effectiveness and feedback, on A4. Feedback is shown without names."
      unsentCount={unsentCount}
      onShare={(options) => shareTrainingRecord(session.id, options)}
      onDismiss={onDismiss}
    />
  );
}
