import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectUnassignedTaskCount } from "../../store/selectors/dashboard";
import { selectCan } from "../../store/selectors/organisations";
import { tones } from "../../styles/theme";
import Card from "../Card";
import Icon from "../Icon";
import RowContent from "../RowContent";

/** Counts the tasks that need a new assignee, for roles with edit_tasks. It opens Members. */
export default function ReassignmentRow() {
  const navigation = useNavigation();
  const taskCount = useSessionState(selectUnassignedTaskCount);
  const canReassign = useSessionState((state) => selectCan(state, "edit_tasks"));
  if (taskCount === 0 || !canReassign) return null;
  return (
    <Card tone="warning" onPress={() => navigation.navigate("Members")}>
      <RowContent
        leading={<Icon name="account-alert-outline" color={tones.warning.text} />}
        title={`${formatCount(taskCount, "task needs", "tasks need")} a new assignee`}
        titleColor={tones.warning.text}
        hasChevron
      />
    </Card>
  );
}
