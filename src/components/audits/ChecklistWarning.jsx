import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import {
  selectAuditFindings,
  selectAuditResults,
  selectChecklist,
} from "../../store/selectors/audits";
import Callout from "../Callout";

function selectWarning(state, audit) {
  const { requirementCount, checkedCount, formerItems } = selectChecklist(state, audit);
  // An audit with no results does not use the checklist.
  if (checkedCount === 0) return "";
  const uncheckedCount = requirementCount - checkedCount;
  const excludedIds = new Set(
    [...selectAuditFindings(state, audit.id), ...formerItems].map((item) => item.requirementId),
  );
  const gapCount = selectAuditResults(state, audit).filter(
    ({ result, requirementId }) => result === "gap" && !excludedIds.has(requirementId),
  ).length;
  return [
    uncheckedCount > 0 &&
      `${formatCount(uncheckedCount, "requirement isn't", "requirements aren't")} checked.`,
    gapCount > 0 && `${formatCount(gapCount, "gap has", "gaps have")} no finding.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Counts the unchecked requirements of `audit`, and its gaps without a finding, if there are any. */
export default function ChecklistWarning({ audit }) {
  const warning = useSessionState((state) => selectWarning(state, audit));
  if (!warning) return null;
  return (
    <Callout icon="format-list-checks" title="The checklist isn't finished" message={warning} />
  );
}
