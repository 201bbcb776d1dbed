import { useState } from "react";
import { View } from "react-native";
import { canReviewTask, canWorkOnTask, isToDo } from "../../domain/tasks";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useActions, useSessionState } from "../../store/hooks";
import { selectEvidenceCount } from "../../store/selectors/evidence";
import { selectActor } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/tasks/TaskActionBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ErrorText from "../ErrorText";
import { useAsyncAction } from "../hooks/useAsyncAction";
import IconButton from "../IconButton";
import { useActionHint } from "./useActionHint";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

/**
 * The actions that the user has on `task`. `onAccepted` follows an acceptance; each other `on…`
 * callback opens its dialog. `isAcceptDelayed`: see useReviewQueue.
 */
export default function TaskActionBar({
  task,
  onComment,
  onReject,
  onAskRootCause,
  onAccepted,
  isAcceptDelayed,
}) {
  const { startTask, submitTask, reviewTask } = useActions();
  const actor = useSessionState(selectActor);
  const hasEvidence = useSessionState((state) => selectEvidenceCount(state, task.id) > 0);
  const hint = useActionHint(task);
  const [wasSubmitBlocked, setWasSubmitBlocked] = useState(false);
  const [wasStarted, setWasStarted] = useState(false);
  // Submit expands over the position of Start, and a submission locks the evidence.
  const isSubmitDelayed = useDoubleTapGuard(wasStarted) && hasEvidence;
  const { id, status, submissionEventId } = task;

  const [startWork, isStarting] = useAsyncAction(() => {
    setWasStarted(true);
    return startTask(id);
  });
  const [submitWork, isSubmitting] = useAsyncAction(() => submitTask(id));
  const [acceptWork, isAccepting] = useAsyncAction(
    () => reviewTask(id, { toStatus: "accepted", submissionEventId }).then(onAccepted),
    { successMessage: "Evidence accepted." },
  );

  const continueSubmission = task.findingId ? onAskRootCause : submitWork;
  const canSubmit = isToDo(task) && canWorkOnTask(actor, task);
  const canReview = status === "submitted" && canReviewTask(actor, task);
  const isEvidenceMissing = canSubmit && wasSubmitBlocked && !hasEvidence;

  return (
    <BottomBar hint={isEvidenceMissing ? undefined : hint}>
      {isEvidenceMissing && (
        <View style={styles.error}>
          <ErrorText message={MESSAGE_BY_ERROR_CODE.evidence_required} />
        </View>
      )}
      <View style={styles.buttons}>
        {canSubmit || canReview ? (
          <IconButton isOutlined icon="comment-outline" label="Add a comment" onPress={onComment} />
        ) : (
          <Button
            variant="secondary"
            icon="comment-outline"
            label="Add a comment"
            onPress={onComment}
            style={styles.button}
          />
        )}
        {canSubmit && status === "open" && (
          <Button
            variant="secondary"
            label="Start"
            isBusy={isStarting}
            onPress={() => startWork()}
            style={styles.button}
          />
        )}
        {canSubmit && (
          <Button
            label="Submit for review"
            isBusy={isSubmitting}
            isDisabled={isSubmitDelayed}
            onPress={() => (hasEvidence ? continueSubmission() : setWasSubmitBlocked(true))}
            style={styles.button}
          />
        )}
        {canReview && (
          <>
            <Button variant="secondary" label="Reject" onPress={onReject} style={styles.button} />
            <Button
              label="Accept"
              isBusy={isAccepting}
              isDisabled={isAcceptDelayed}
              onPress={() => acceptWork()}
              style={styles.button}
            />
          </>
        )}
      </View>
    </BottomBar>
  );
}
