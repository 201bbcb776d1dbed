import { View, useWindowDimensions } from "react-native";
import { styles } from "../../styles/components/tasks/TaskRowContent.styles";
import AppText from "../AppText";
import ChipRow from "../ChipRow";
import TaskStatusChip from "../TaskStatusChip";

// Scaled by the system font size, so that the status chip wraps under a large title.
const MIN_TITLE_WIDTH = 112;

/** A task's `title` and optional `status` chip, over `children`, which are its attributes. */
export default function TaskRowContent({ title, status, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <View style={styles.heading}>
        <AppText
          variant="row"
          numberOfLines={3}
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </AppText>
        {status && <TaskStatusChip status={status} />}
      </View>
      <ChipRow style={styles.attributes}>{children}</ChipRow>
    </>
  );
}
