import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatLongDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectTasksById } from "../../store/selectors/records";
import { selectNextOccurrence } from "../../store/selectors/taskDetail";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Links from a recurring `task` to its previous and next occurrences. */
export default function OccurrenceLinks({ task }) {
  const navigation = useNavigation();
  const previousTask = useSessionState((state) => selectTasksById(state).get(task.previousTaskId));
  const nextTask = useSessionState((state) => selectNextOccurrence(state, task.id));
  const links = [
    { title: "Next time", icon: "repeat", occurrence: nextTask },
    { title: "Last time", icon: "history", occurrence: previousTask },
  ].filter(({ occurrence }) => occurrence);
  if (links.length === 0) return null;

  return (
    <View>
      {links.map(({ title, icon, occurrence }, index) => (
        <CardRow
          key={title}
          isFirst={index === 0}
          isLast={index === links.length - 1}
          onPress={() => navigation.push("TaskDetail", { taskId: occurrence.id })}
        >
          <RowContent
            leading={<IconTile icon={icon} tone="neutral" />}
            title={title}
            subtitle={`Due ${formatLongDate(occurrence.dueDate)}`}
            hasChevron
          />
        </CardRow>
      ))}
    </View>
  );
}
