import { useState } from "react";
import { View } from "react-native";
import CorrectedFinding from "../../components/audits/CorrectedFinding";
import RootCauseDialog from "../../components/audits/RootCauseDialog";
import Callout from "../../components/Callout";
import Header from "../../components/Header";
import List from "../../components/List";
import MissingRecordScreen from "../../components/MissingRecordScreen";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import RefusedChanges from "../../components/sync/RefusedChanges";
import CommentDialog from "../../components/tasks/CommentDialog";
import DeleteTaskDialog from "../../components/tasks/DeleteTaskDialog";
import EvidenceSection from "../../components/tasks/EvidenceSection";
import HistoryEvent from "../../components/tasks/HistoryEvent";
import LinkedRequirements from "../../components/tasks/LinkedRequirements";
import OccurrenceLinks from "../../components/tasks/OccurrenceLinks";
import RejectDialog from "../../components/tasks/RejectDialog";
import ReviewsFinishedBar from "../../components/tasks/ReviewsFinishedBar";
import TaskActionBar from "../../components/tasks/TaskActionBar";
import TaskNotices from "../../components/tasks/TaskNotices";
import TaskSummary from "../../components/tasks/TaskSummary";
import { useReviewQueue } from "../../components/tasks/useReviewQueue";
import { hasPermission } from "../../domain/permissions";
import { canCommentOnTask, canReadTaskDetail } from "../../domain/tasks";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";
import { selectTaskHistory } from "../../store/selectors/taskDetail";
import { styles } from "../../styles/screens/tasks/TaskDetail.styles";

const renderEvent = ({ item }) => <HistoryEvent event={item} />;

export default function TaskDetail({ navigation, route }) {
  const { taskId } = route.params;
  const task = useSessionState((state) => selectTasksById(state).get(taskId));
  const history = useSessionState((state) => selectTaskHistory(state, taskId));
  const actor = useSessionState(selectActor);
  const reviewQueue = useReviewQueue(task, route.params);
  // A dialog keeps the task as it was when it opened, so typed text outlives a deletion.
  const [dialog, setDialog] = useState(null);
  const renderWithDialog = (content) => (
    <>
      {content}
      {dialog && <dialog.Component {...dialog.props} onDismiss={() => setDialog(null)} />}
    </>
  );
  if (!task)
    return renderWithDialog(
      <MissingRecordScreen title="Task" recordName="task" recordId={taskId} />,
    );

  const openDialog = (Component, props) => setDialog({ Component, props: { task, ...props } });
  const canReadDetail = canReadTaskDetail(actor, task);
  const editingItems = [
    {
      label: "Edit task",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("TaskForm", { taskId }),
    },
    {
      label: "Delete task",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => openDialog(DeleteTaskDialog, { onDeleted: navigation.goBack }),
    },
  ];

  const header = (
    <Header
      title={reviewQueue.title ?? "Task"}
      menuItems={hasPermission(actor.role, "edit_tasks") ? editingItems : []}
    />
  );
  const footer = canCommentOnTask(actor, task) && (
    <TaskActionBar
      task={task}
      onComment={() => openDialog(CommentDialog)}
      onReject={() => openDialog(RejectDialog, { onReviewed: reviewQueue.markReviewed })}
      onAccepted={reviewQueue.markReviewed}
      isAcceptDelayed={reviewQueue.isAcceptDelayed}
      onAskRootCause={() => openDialog(RootCauseDialog)}
    />
  );
  const overview = (
    <View style={styles.overview}>
      <TaskSummary task={task} />
      <RefusedChanges recordId={taskId} />
      <TaskNotices task={task} />
      <LinkedRequirements requirementIds={task.requirementIds} />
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

  return renderWithDialog(
    <Screen header={header} footer={reviewQueue.isFinished ? <ReviewsFinishedBar /> : footer}>
      <List
        data={canReadDetail ? history : EMPTY_ARRAY}
        renderItem={renderEvent}
        ListHeaderComponent={overview}
      />
    </Screen>,
  );
}
