import { useSessionState } from "../../store/hooks";
import { selectDisplayName } from "../../store/selectors/tasks";
import AppText from "../AppText";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import WaitingMark from "../WaitingMark";
import RatingStars from "./RatingStars";

/** An `entry` of selectSessionFeedback. */
export default function FeedbackRow({ entry }) {
  const { id, userId, rating, comment, isCounted } = entry;
  const displayName = useSessionState((state) => selectDisplayName(state, userId));
  return (
    <>
      <ChipRow>
        <RatingStars rating={rating} isMuted={!isCounted} />
        <AppText variant="secondary">{displayName}</AppText>
        <WaitingMark recordId={id} />
      </ChipRow>
      {comment ? <AppText>{comment}</AppText> : null}
      {!isCounted && (
        <ChipRow>
          <Chip label="Not counted: no longer marked present" />
        </ChipRow>
      )}
    </>
  );
}
