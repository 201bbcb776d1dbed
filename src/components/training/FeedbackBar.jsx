import { getFeedbackError } from "../../domain/training";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { selectOwnParticipation } from "../../store/selectors/training";
import BottomBar from "../BottomBar";
import Button from "../Button";

/** Give feedback, for a user on the attendance list of the session `sessionId` who has not yet. */
export default function FeedbackBar({ sessionId, onPress }) {
  const participation = useSessionState((state) => selectOwnParticipation(state, sessionId));
  if (participation.present === undefined || participation.hasFeedback) return null;
  const errorCode = getFeedbackError(participation);
  return (
    <BottomBar hint={MESSAGE_BY_ERROR_CODE[errorCode]}>
      <Button
        label="Give feedback"
        icon="star-outline"
        isDisabled={errorCode !== null}
        onPress={onPress}
      />
    </BottomBar>
  );
}
