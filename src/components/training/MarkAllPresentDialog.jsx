import { formatCount } from "../../lib/format";
import { useActions } from "../../store/hooks";
import ConfirmDialog from "../ConfirmDialog";

/** Asks before overwriting the `absentCount` absences of `session`. */
export default function MarkAllPresentDialog({ session, absentCount, onDismiss }) {
  const { markAllPresent } = useActions();
  return (
    <ConfirmDialog
      title="Mark everyone present?"
      message={`This includes ${formatCount(absentCount, "person", "people")} now marked absent.`}
      confirmLabel="Mark present"
      onConfirm={() => markAllPresent(session.id)}
      onDismiss={onDismiss}
    />
  );
}
