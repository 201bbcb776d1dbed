import { View } from "react-native";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAttendanceCounts } from "../../store/selectors/training";
import { styles } from "../../styles/components/training/SectionHeading.styles";
import AppText from "../AppText";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";
import WrappingColumn from "../WrappingColumn";
import MarkAllPresentDialog from "./MarkAllPresentDialog";
import { formatAttendance } from "./sessionText";

const MIN_TITLE_WIDTH = 110;

/** The attendance count of the session `sessionId` and, with `canMark`, Mark all present. */
export default function AttendanceHeading({ sessionId, canMark, onOpenDialog }) {
  const counts = useSessionState((state) => selectAttendanceCounts(state, sessionId));
  const { markAllPresent } = useActions();
  const [markAll] = useAsyncAction(() => markAllPresent(sessionId));
  const { totalCount, presentCount, absentCount } = counts;
  return (
    <View style={styles.heading}>
      <WrappingColumn minWidth={MIN_TITLE_WIDTH} style={styles.titles}>
        <AppText role="heading" variant="section">
          Attendance
        </AppText>
        <AppText variant="secondary">{formatAttendance(counts)}</AppText>
      </WrappingColumn>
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
