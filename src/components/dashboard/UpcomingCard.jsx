import { View } from "react-native";
import NextAuditRow from "./NextAuditRow";
import NextTrainingRow from "./NextTrainingRow";

/** What `dashboard` says is coming next, one UpcomingRow for each kind of event. */
export default function UpcomingCard({ dashboard }) {
  return (
    <View>
      <NextAuditRow nextAudit={dashboard.nextAudit} isFirst />
      <NextTrainingRow dashboard={dashboard} isLast />
    </View>
  );
}
