import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { hasEnded } from "../../domain/training";
import { formatDuration, formatInstant } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { styles } from "../../styles/components/training/SessionList.styles";
import CardRow from "../CardRow";
import ChipRow from "../ChipRow";
import { useNowMs } from "../hooks/useNowMs";
import List from "../List";
import { createSectionItems } from "../listItems";
import RowContent from "../RowContent";
import SectionHeader from "../SectionHeader";
import WaitingMark from "../WaitingMark";
import DateTile from "./DateTile";

function createItems(sessions, nowMs) {
  const upcomingSessions = sessions.filter((session) => !hasEnded(session, nowMs));
  const pastSessions = sessions.filter((session) => hasEnded(session, nowMs)).reverse();
  return [
    ...createSectionItems("upcoming", "Upcoming", upcomingSessions),
    ...createSectionItems("past", "Past", pastSessions),
  ];
}

/**
 * `sessions`, given earliest first, as upcoming and past rows that open them.
 * `renderChips(session, nowMs)` fills the last line of a row. Takes List's props.
 */
export default function SessionList({ sessions, renderChips, ...listProps }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const nowMs = useNowMs();
  const items = useMemo(() => createItems(sessions, nowMs), [sessions, nowMs]);

  function renderItem({ item }) {
    const { type, record: session } = item;
    if (type === "heading") {
      return (
        <SectionHeader title={item.title} detail={String(item.count)} style={styles.heading} />
      );
    }
    return (
      <CardRow
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={() => navigation.navigate("TrainingDetail", { sessionId: session.id })}
      >
        <RowContent
          leading={
            <DateTile instant={session.date} tone={type === "past" ? "neutral" : "accent"} />
          }
          title={session.topic}
          subtitle={`${formatInstant(session.date, today)} · ${formatDuration(session.durationMin)}`}
          hasChevron
        >
          <ChipRow style={styles.chips}>
            {renderChips(session, nowMs)}
            <WaitingMark recordId={session.id} />
          </ChipRow>
        </RowContent>
      </CardRow>
    );
  }

  return <List data={items} renderItem={renderItem} {...listProps} />;
}
