import { useNavigation } from "@react-navigation/native";
import { findNextTraining } from "../../domain/training";
import { formatInstant } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectToday } from "../../store/selectors/records";
import { selectTrainingSessions } from "../../store/selectors/training";
import { useNowMs } from "../hooks/useNowMs";
import { formatSessionCountdown } from "../training/sessionText";
import UpcomingRow from "./UpcomingRow";

/**
 * The next training session. It changes with the time of day, so `dashboard` holds it only while
 * that is the server's answer, before the records load. Takes CardRow's position props.
 */
export default function NextTrainingRow({ dashboard, ...position }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const sessions = useSessionState(selectTrainingSessions);
  const canPlan = useSessionState((state) => selectCan(state, "edit_training"));
  const nowMs = useNowMs();
  const session = dashboard.nextTraining ?? findNextTraining(sessions, nowMs);
  const event = session && {
    title: session.topic,
    subtitle: `Next training · ${formatInstant(session.date, today)}`,
    timeLabel: formatSessionCountdown(session, nowMs),
    onPress: () => navigation.navigate("TrainingDetail", { sessionId: session.id }),
  };
  return (
    <UpcomingRow
      {...position}
      icon="school-outline"
      tone="info"
      event={event}
      emptyTitle="No training planned"
      onPlan={canPlan ? () => navigation.navigate("TrainingForm") : undefined}
    />
  );
}
