import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { hasEnded } from "../../domain/training";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectParticipants, selectSessionFeedback } from "../../store/selectors/training";
import { styles } from "../../styles/components/training/SessionContent.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import CardRow from "../CardRow";
import { useNowMs } from "../hooks/useNowMs";
import IconTile from "../IconTile";
import List from "../List";
import { createCardItems } from "../listItems";
import RowContent from "../RowContent";
import RefusedChanges from "../sync/RefusedChanges";
import AddParticipantDialog from "./AddParticipantDialog";
import AttendanceHeading from "./AttendanceHeading";
import EffectivenessCard from "./EffectivenessCard";
import EffectivenessDialog from "./EffectivenessDialog";
import FeedbackHeading from "./FeedbackHeading";
import FeedbackRow from "./FeedbackRow";
import ParticipantRow from "./ParticipantRow";
import { countDaysUntil } from "./sessionText";

const createEmptyItem = (message) => ({
  id: message,
  type: "empty",
  message,
  isFirst: true,
  isLast: true,
});

function createAttendanceItems(participants, canEdit) {
  const items = createCardItems("participant", participants, ({ member }) => member.userId);
  if (!canEdit) return items.length > 0 ? items : [createEmptyItem("Nobody is on the list yet.")];
  return [
    ...items.map((item) => ({ ...item, isLast: false })),
    { id: "add", type: "add", isFirst: items.length === 0, isLast: true },
  ];
}

function createFeedbackItems(entries, canReadAll) {
  const heading = { id: "feedbackHeading", type: "feedbackHeading" };
  if (entries.length > 0) return [heading, ...createCardItems("feedback", entries)];
  const emptyItem = createEmptyItem("No feedback yet. People marked present can give theirs.");
  return canReadAll ? [heading, emptyItem] : [];
}

/** The results, attendance and feedback of `session`, as one list. */
export default function SessionContent({ session, canEdit, onOpenDialog }) {
  const sessionId = session.id;
  const participants = useSessionState((state) => selectParticipants(state, sessionId));
  const feedback = useSessionState((state) => selectSessionFeedback(state, sessionId));
  const canReadAll = useSessionState((state) => selectCan(state, "read_any_feedback"));
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const isUpcoming = !hasEnded(session, nowMs);
  const isOnLaterDay = countDaysUntil(session, nowMs) > 0;
  const addAction = isOnLaterDay
    ? { title: "Invite people", onPress: () => navigation.navigate("TrainingForm", { sessionId }) }
    : { title: "Add someone who came", onPress: () => onOpenDialog(AddParticipantDialog) };
  const items = [
    ...createAttendanceItems(participants, canEdit),
    ...createFeedbackItems(feedback.entries, canReadAll),
  ];

  function renderItem({ item: { type, record, message, isFirst, isLast } }) {
    const position = { isFirst, isLast };
    switch (type) {
      case "participant":
        return (
          <CardRow {...position} style={styles.compactRow}>
            <ParticipantRow
              sessionId={sessionId}
              participant={record}
              canMark={canEdit}
              isUpcoming={isUpcoming}
            />
          </CardRow>
        );
      case "add":
        return (
          <CardRow {...position} onPress={addAction.onPress}>
            <RowContent
              leading={<IconTile icon="plus" tone="accent" size={36} isRound />}
              title={addAction.title}
              titleColor={colors.accentText}
            />
          </CardRow>
        );
      case "feedbackHeading":
        return <FeedbackHeading feedback={feedback} canReadAll={canReadAll} />;
      case "feedback":
        return (
          <CardRow {...position}>
            <FeedbackRow entry={record} />
          </CardRow>
        );
      default:
        return (
          <CardRow {...position}>
            <AppText variant="secondary">{message}</AppText>
          </CardRow>
        );
    }
  }

  const overview = (
    <>
      <View style={styles.cards}>
        <RefusedChanges recordId={sessionId} />
        <EffectivenessCard
          session={session}
          onEdit={canEdit ? () => onOpenDialog(EffectivenessDialog) : undefined}
        />
      </View>
      <AttendanceHeading
        sessionId={sessionId}
        canMark={canEdit && !isOnLaterDay}
        onOpenDialog={onOpenDialog}
      />
    </>
  );
  return <List data={items} renderItem={renderItem} ListHeaderComponent={overview} />;
}
