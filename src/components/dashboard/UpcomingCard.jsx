import { View } from "react-native";
import NextAuditRow from "./NextAuditRow";
import NextTrainingRow from "./NextTrainingRow";

/** The next audit and the next training session of `dashboard`. */
export default function UpcomingCard({ dashboard }) {
  return (
    <View>
      <NextAuditRow nextAudit={dashboard.nextAudit} isFirst />
      <NextTrainingRow dashboard={dashboard} isLast />
    </View>
  );
}
