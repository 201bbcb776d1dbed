import StackedBar from "../StackedBar";

/** The conforming and gap shares of `checklist`, the result of selectChecklist. */
export default function ChecklistBar({ checklist, isOnHeader }) {
  const { requirementCount, checkedCount, gapCount } = checklist;
  const segments = [
    { tone: "success", count: checkedCount - gapCount },
    { tone: "danger", count: gapCount },
  ];
  return <StackedBar segments={segments} total={requirementCount} isOnHeader={isOnHeader} />;
}
