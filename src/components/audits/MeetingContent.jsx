import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { splitInstant } from "../../domain/instants";
import { formatLongDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectDisplayName } from "../../store/selectors/tasks";
import Avatar from "../Avatar";
import Card from "../Card";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import ScrollContent from "../ScrollContent";
import SectionHeader from "../SectionHeader";
import MeetingStatusChip from "./MeetingStatusChip";
import TextSection from "./TextSection";

/** A `meeting`, read-only. */
export default function MeetingContent({ meeting }) {
  const { scheduledAt, attendeeIds, agenda, minutes } = meeting;
  const names = useSessionState(
    useShallow((state) => attendeeIds.map((id) => selectDisplayName(state, id))),
  );
  return (
    <ScrollContent isRefreshable>
      <Card>
        <RowContent
          leading={<IconTile icon="calendar-outline" tone="accent" />}
          title={scheduledAt ? formatLongDate(scheduledAt) : "No date"}
          subtitle={scheduledAt && splitInstant(scheduledAt).time}
          trailing={<MeetingStatusChip meeting={meeting} />}
        />
      </Card>
      <TextSection title="Agenda" text={agenda} emptyMessage="No agenda recorded." />
      <TextSection title="Minutes" text={minutes} emptyMessage="No minutes recorded." />
      {names.length > 0 && <SectionHeader title="Attendees" detail={String(names.length)} />}
      <View>
        {names.map((name, index) => (
          <CardRow
            key={attendeeIds[index]}
            isFirst={index === 0}
            isLast={index === names.length - 1}
          >
            <RowContent leading={<Avatar name={name} />} title={name} />
          </CardRow>
        ))}
      </View>
    </ScrollContent>
  );
}
