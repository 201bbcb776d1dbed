import { useState } from "react";
import RootCauseDialog from "../../components/audits/RootCauseDialog";
import Header from "../../components/Header";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import MissingRecordScreen from "../../components/MissingRecordScreen";
import Screen from "../../components/Screen";
import CommentDialog from "../../components/tasks/CommentDialog";
import DeleteTaskDialog from "../../components/tasks/DeleteTaskDialog";
import RejectDialog from "../../components/tasks/RejectDialog";
import ReviewsFinishedBar from "../../components/tasks/ReviewsFinishedBar";
import TaskActionBar from "../../components/tasks/TaskActionBar";
import TaskContent from "../../components/tasks/TaskContent";
import { useReviewQueue } from "../../components/tasks/useReviewQueue";
import { hasPermission } from "../../domain/permissions";
import { canCommentOnTask } from "../../domain/tasks";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";

export default function TaskDetail({ navigation, route }) {
  const { taskId } = route.params;
  const task = useSessionState((state) => selectTasksById(state).get(taskId));
  const actor = useSessionState(selectActor);
  const reviewQueue = useReviewQueue(task, route.params);
  // A dialog gets a snapshot of the task, so that its text is kept if the task is deleted.
  const [dialog, setDialog] = useState(null);
  const blockedReason = useBlockedReason(null, !task && "task");
  const openDialog = (Component, props) => setDialog({ Component, props: { task, ...props } });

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

  function renderFooter() {
    if (reviewQueue.isFinished) return <ReviewsFinishedBar />;
    if (!canCommentOnTask(actor, task)) return null;
    return (
      <TaskActionBar
        task={task}
        onComment={() => openDialog(CommentDialog)}
        onReject={() => openDialog(RejectDialog, { onReviewed: reviewQueue.markReviewed })}
        onAccepted={reviewQueue.markReviewed}
        isAcceptDelayed={reviewQueue.isAcceptDelayed}
        onAskRootCause={() => openDialog(RootCauseDialog)}
      />
    );
  }

  return (
    <>
      {task ? (
        <Screen header={header} footer={renderFooter()}>
          <TaskContent task={task} />
        </Screen>
      ) : (
        <MissingRecordScreen title="Task" recordName="task" recordId={taskId} />
      )}
      {dialog && (
        <dialog.Component
          {...dialog.props}
          blockedReason={blockedReason}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}
