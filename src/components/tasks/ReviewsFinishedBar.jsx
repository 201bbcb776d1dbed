import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/tasks/ReviewsFinishedBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Replaces a task's actions after the last review of a list. */
export default function ReviewsFinishedBar() {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <View aria-live="polite" style={styles.message}>
        <RowContent
          leading={<IconTile icon="check-all" tone="success" />}
          title="That was the last one"
          subtitle="Nothing else is waiting for your review."
        />
      </View>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </BottomBar>
  );
}
