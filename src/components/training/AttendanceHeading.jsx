import { View, useWindowDimensions } from "react-native";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAttendanceCounts } from "../../store/selectors/training";
import { styles } from "../../styles/components/training/SectionHeading.styles";
import AppText from "../AppText";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";
import MarkAllPresentDialog from "./MarkAllPresentDialog";
import { formatAttendance } from "./sessionText";

// Scaled by the system font size, so that the button moves under a large heading.
const MIN_TITLE_WIDTH = 110;

/** The attendance count of the session `sessionId` and, with `canMark`, Mark all present. */
export default function AttendanceHeading({ sessionId, canMark, onOpenDialog }) {
  const counts = useSessionState((state) => selectAttendanceCounts(state, sessionId));
  const { fontScale } = useWindowDimensions();
  const { markAllPresent } = useActions();
  const [markAll] = useAsyncAction(() => markAllPresent(sessionId));
  const { totalCount, presentCount, absentCount } = counts;
  return (
    <View style={styles.heading}>
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText role="heading" variant="section">
          Attendance
        </AppText>
        <AppText variant="secondary">{formatAttendance(counts)}</AppText>
      </View>
      {canMark && presentCount < totalCount && (
        <Button
          variant="link"
          label="Mark all present"
          onPress={() =>
            absentCount > 0 ? onOpenDialog(MarkAllPresentDialog, { absentCount }) : markAll()
          }
        />
      )}
    </View>
  );
}
