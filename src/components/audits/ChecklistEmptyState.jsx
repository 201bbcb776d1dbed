import { useNavigation } from "@react-navigation/native";
import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import EmptyState from "../EmptyState";

const ICON = "format-list-checks";

const TEXT_BY_FILTER = {
  unchecked: { title: "All checked", message: "Every requirement in scope has a result." },
  gaps: { title: "No gaps", message: "Requirements marked as a gap appear here." },
};

/** What the checklist of `audit` shows when `filter` leaves no item. */
export default function ChecklistEmptyState({ audit, filter }) {
  const navigation = useNavigation();
  const canEditStandards = useSessionState((state) => selectCan(state, "edit_standards"));
  const canEditAudits = useSessionState((state) => selectCan(state, "edit_audits"));
  const [standardId] = audit.standardIds;

  if (filter in TEXT_BY_FILTER) return <EmptyState icon={ICON} {...TEXT_BY_FILTER[filter]} />;
  if (isClosed(audit)) {
    return (
      <EmptyState
        icon={ICON}
        title="Nothing was checked"
        message="This audit closed with an empty checklist."
      />
    );
  }
  if (!standardId) {
    const editAudit = () => navigation.navigate("AuditForm", { auditId: audit.id });
    return (
      <EmptyState
        icon={ICON}
        title="Nothing to check"
        message="The standards that this audit covered have been deleted."
        action={canEditAudits && { label: "Choose standards", onPress: editAudit }}
      />
    );
  }
  const openStandard = () => navigation.navigate("StandardDetail", { standardId });
  return (
    <EmptyState
      icon={ICON}
      title="Nothing to check"
      message="The standards in scope have no requirements yet."
      action={canEditStandards && { label: "Add requirements", onPress: openStandard }}
    />
  );
}
