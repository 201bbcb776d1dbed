import { getFeedbackError, hasStarted } from "../../domain/training";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { selectOwnParticipation } from "../../store/selectors/training";
import BottomBar from "../BottomBar";
import Button from "../Button";
import { useNowMs } from "../hooks/useNowMs";

/** Give feedback on `session`. Once that starts, a listed user who is not present sees it blocked. */
export default function FeedbackBar({ session, onPress }) {
  const participation = useSessionState((state) => selectOwnParticipation(state, session.id));
  const isStarted = hasStarted(session, useNowMs());
  const { present, hasFeedback } = participation;
  if (hasFeedback || present === undefined || (!present && !isStarted)) return null;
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
