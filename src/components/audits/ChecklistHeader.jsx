import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectChecklist } from "../../store/selectors/audits";
import Header from "../Header";
import HeaderSummary from "../HeaderSummary";
import { formatChecklistCounts } from "./auditText";
import ChecklistBar from "./ChecklistBar";

/** The count checked in `audit`, under `title`. */
export default function ChecklistHeader({ title, audit }) {
  const checklist = useSessionState((state) => selectChecklist(state, audit));
  return (
    <Header title={title}>
      <HeaderSummary
        title={formatChecklistCounts(checklist)}
        subtitle={isClosed(audit) ? `${audit.title} · Closed, read-only` : audit.title}
      />
      <ChecklistBar checklist={checklist} isOnHeader />
    </Header>
  );
}
