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
 * The next training session, computed from the current time. `dashboard.nextTraining` is set only
 * in the server's summary, before the records load. The other props are CardRow's.
 */
export default function NextTrainingRow({ dashboard, ...rowProps }) {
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
      {...rowProps}
      icon="school-outline"
      tone="info"
      event={event}
      emptyTitle="No training planned"
      onPlan={canPlan ? () => navigation.navigate("TrainingForm") : undefined}
    />
  );
}
