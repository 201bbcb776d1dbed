import { View } from "react-native";
import { canReadTaskDetail } from "../../domain/tasks";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";
import { selectTaskHistory } from "../../store/selectors/taskDetail";
import { styles } from "../../styles/components/tasks/TaskContent.styles";
import CorrectedFinding from "../audits/CorrectedFinding";
import Callout from "../Callout";
import List from "../List";
import SectionHeader from "../SectionHeader";
import RefusedChanges from "../sync/RefusedChanges";
import EvidenceSection from "./EvidenceSection";
import HistoryEvent from "./HistoryEvent";
import LinkedRequirements from "./LinkedRequirements";
import OccurrenceLinks from "./OccurrenceLinks";
import RejectionNotice from "./RejectionNotice";
import TaskNotices from "./TaskNotices";
import TaskSummary from "./TaskSummary";

const renderEvent = ({ item }) => <HistoryEvent event={item} />;

/** The summary, links, evidence and history of `task`, as one list. */
export default function TaskContent({ task }) {
  const history = useSessionState((state) => selectTaskHistory(state, task.id));
  const canReadDetail = useSessionState((state) => canReadTaskDetail(selectActor(state), task));

  const overview = (
    <View style={styles.overview}>
      <TaskSummary task={task} />
      <RefusedChanges recordId={task.id} />
      {canReadDetail && task.status !== "accepted" && <RejectionNotice task={task} />}
      <TaskNotices task={task} />
      <LinkedRequirements task={task} />
      <OccurrenceLinks task={task} />
      <CorrectedFinding task={task} />
      {canReadDetail ? (
        <>
          <EvidenceSection task={task} />
          <SectionHeader title="History" />
        </>
      ) : (
        <Callout
          tone="neutral"
          icon="lock-outline"
          title="This is a colleague's task"
          message="Only its assignee and the reviewers can see its evidence and history."
        />
      )}
    </View>
  );
  return (
    <List
      data={canReadDetail ? history : EMPTY_ARRAY}
      renderItem={renderEvent}
      ListHeaderComponent={overview}
    />
  );
}
