import { hasEnded } from "../../domain/training";
import { useSessionState } from "../../store/hooks";
import { selectPresenceByUserId } from "../../store/selectors/training";
import AppText from "../AppText";
import PresenceChip from "./PresenceChip";

/** The attendance of `userId` at `session`, and its trainer. */
export default function HistoryChips({ session, userId, nowMs }) {
  const present = useSessionState((state) => selectPresenceByUserId(state, session.id).get(userId));
  return (
    <>
      <PresenceChip present={present ?? null} isUpcoming={!hasEnded(session, nowMs)} />
      <AppText variant="secondary">Trainer: {session.trainerName}</AppText>
    </>
  );
}
