import { memo } from "react";
import { View } from "react-native";
import { wasDoneOffline } from "../../domain/instants";
import { formatInstant } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectTasksById, selectToday } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import { styles } from "../../styles/components/tasks/HistoryEvent.styles";
import AppText from "../AppText";
import IconTile from "../IconTile";
import { getEventAppearance } from "./eventAppearance";
import FieldChange from "./FieldChange";
import TaskAttribute from "./TaskAttribute";

/** One `event` of a task's history. A provisional one, with no `sequence` yet, is marked. */
function HistoryEvent({ event }) {
  const { eventType, sequence, fileName, comment, changes, at, clientTime } = event;
  const today = useSessionState(selectToday);
  const authorName = useSessionState((state) => selectDisplayName(state, event.byUserId));
  const isOccurrence = useSessionState((state) =>
    Boolean(selectTasksById(state).get(event.taskId)?.previousTaskId),
  );
  const { action, icon, tone } = getEventAppearance(event, isOccurrence);

  return (
    <View style={styles.event}>
      <IconTile icon={icon} tone={tone} size={28} isRound />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText style={styles.action}>
            <AppText variant="row">{authorName}</AppText>
            {fileName ? ` ${action} ${fileName}` : ` ${action}`}
          </AppText>
          <AppText variant="secondary">{formatInstant(at, today)}</AppText>
        </View>
        {sequence === null && (
          <TaskAttribute tone="warning" icon="cloud-upload-outline" text="Waiting to sync" />
        )}
        {wasDoneOffline(event) && (
          <AppText variant="secondary">Done offline on {formatInstant(clientTime, today)}</AppText>
        )}
        {comment || changes.length > 0 ? (
          <View style={styles.note}>
            {comment ? <AppText selectable>{comment}</AppText> : null}
            {changes.map((change) => (
              <FieldChange
                key={change.field}
                change={change}
                isConflict={eventType === "conflict"}
              />
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

export default memo(HistoryEvent);
