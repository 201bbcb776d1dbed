import { formatDateRange } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectScopeText } from "../../store/selectors/audits";
import { selectToday } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";

/** Returns "7–11 Jan · NABH · Led by Daniel Roy". */
export function useAuditSubtitle(audit) {
  return useSessionState((state) =>
    [
      formatDateRange(audit.startDate, audit.endDate, selectToday(state)),
      selectScopeText(state, audit),
      `Led by ${selectDisplayName(state, audit.leadAuditorId)}`,
    ]
      .filter(Boolean)
      .join(" · "),
  );
}
