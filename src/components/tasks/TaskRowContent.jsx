import { View } from "react-native";
import { styles } from "../../styles/components/tasks/TaskRowContent.styles";
import AppText from "../AppText";
import ChipRow from "../ChipRow";
import TaskStatusChip from "../TaskStatusChip";
import WrappingColumn from "../WrappingColumn";

const MIN_TITLE_WIDTH = 112;

/** A task's `title` and optional `status` chip, over `children`, which are its attributes. */
export default function TaskRowContent({ title, status, children }) {
  return (
    <>
      <View style={styles.heading}>
        <WrappingColumn minWidth={MIN_TITLE_WIDTH}>
          <AppText variant="row" numberOfLines={3}>
            {title}
          </AppText>
        </WrappingColumn>
        {status && <TaskStatusChip status={status} />}
      </View>
      <ChipRow style={styles.attributes}>{children}</ChipRow>
    </>
  );
}
