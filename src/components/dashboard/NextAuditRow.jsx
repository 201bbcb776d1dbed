import { useNavigation } from "@react-navigation/native";
import { formatDateRange } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectToday } from "../../store/selectors/records";
import { formatAuditCountdown } from "../audits/auditText";
import UpcomingRow from "./UpcomingRow";

/** The dashboard's `nextAudit`, or null. The other props are CardRow's. */
export default function NextAuditRow({ nextAudit, ...rowProps }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const canPlan = useSessionState((state) => selectCan(state, "edit_audits"));
  const event = nextAudit && {
    title: nextAudit.title,
    subtitle: `${nextAudit.startDate < today ? "Audit" : "Next audit"} · ${formatDateRange(nextAudit.startDate, nextAudit.endDate, today)}`,
    timeLabel: formatAuditCountdown(nextAudit, today),
    onPress: () => navigation.navigate("AuditDetail", { auditId: nextAudit.id }),
  };
  return (
    <UpcomingRow
      {...rowProps}
      icon="clipboard-search-outline"
      tone="accent"
      event={event}
      emptyTitle="No audit planned"
      onPlan={canPlan ? () => navigation.navigate("AuditForm") : undefined}
    />
  );
}
