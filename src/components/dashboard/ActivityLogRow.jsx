import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Opens the activity log, for the roles that may read it. */
export default function ActivityLogRow() {
  const navigation = useNavigation();
  const canRead = useSessionState((state) => selectCan(state, "read_reports"));
  if (!canRead) return null;
  return (
    <Card onPress={() => navigation.navigate("ActivityLog")}>
      <RowContent
        leading={<IconTile icon="history" />}
        title="Activity log"
        subtitle="Who changed what, and when"
        hasChevron
      />
    </Card>
  );
}
