import { View } from "react-native";
import NextAuditRow from "./NextAuditRow";

/** What `dashboard` says is coming next, one UpcomingRow for each kind of event. */
export default function UpcomingCard({ dashboard }) {
  return (
    <View>
      <NextAuditRow nextAudit={dashboard.nextAudit} isFirst isLast />
    </View>
  );
}
