import { getEffectiveness, getFeedbackError, hasEnded, hasStarted } from "../../domain/training";
import { formatSignedNumber } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectAttendanceCounts, selectOwnParticipation } from "../../store/selectors/training";
import Chip from "../Chip";
import { formatAttendance, getEffectivenessTone } from "./sessionText";

/** The figures of `session` at `nowMs`, and what it asks of the signed-in user. */
export default function SessionChips({ session, nowMs }) {
  const counts = useSessionState((state) => selectAttendanceCounts(state, session.id));
  const participation = useSessionState((state) => selectOwnParticipation(state, session.id));
  const effectiveness = getEffectiveness(session);
  const isPast = hasEnded(session, nowMs);
  const isAttendanceMissing =
    isPast && counts.totalCount > 0 && counts.unmarkedCount === counts.totalCount;
  return (
    <>
      {!isPast && hasStarted(session, nowMs) && <Chip label="On now" tone="accent" />}
      {isAttendanceMissing ? (
        <Chip label="Attendance not taken" tone="warning" />
      ) : (
        <Chip label={formatAttendance(counts)} />
      )}
      {effectiveness !== null && (
        <Chip
          label={`${formatSignedNumber(effectiveness)} points`}
          tone={getEffectivenessTone(effectiveness)}
        />
      )}
      {!isPast && participation.present === null && <Chip label="You're invited" tone="info" />}
      {getFeedbackError(participation) === null && (
        <Chip label="Give feedback" tone="accent" icon="star-outline" />
      )}
    </>
  );
}
