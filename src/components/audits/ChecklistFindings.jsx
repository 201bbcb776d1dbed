import { useNavigation } from "@react-navigation/native";
import { SEVERITY_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectRequirementFindings } from "../../store/selectors/audits";
import { colors, tones } from "../../styles/theme";
import { SEVERITY_APPEARANCE } from "../statusAppearance";
import { formatFindingName } from "./auditText";
import ChecklistLink from "./ChecklistLink";

/**
 * The findings of the audit `auditId` on a requirement. Without any, `canRaise` offers a new one,
 * whose description starts as the checklist's `note`.
 */
export default function ChecklistFindings({ auditId, requirementId, note, canRaise }) {
  const navigation = useNavigation();
  const findings = useSessionState((state) =>
    selectRequirementFindings(state, requirementId),
  ).filter((finding) => finding.auditId === auditId);

  if (findings.length === 0 && canRaise) {
    const params = { auditId, requirementId, description: note };
    return (
      <ChecklistLink
        icon="flag-plus-outline"
        text="Raise a finding"
        color={colors.accentText}
        onPress={() => navigation.navigate("FindingForm", params)}
      />
    );
  }
  return findings.map((finding) => {
    const { icon, tone } = SEVERITY_APPEARANCE[finding.severity];
    return (
      <ChecklistLink
        key={finding.id}
        icon={icon}
        text={`${formatFindingName(finding)} · ${SEVERITY_LABELS[finding.severity]}`}
        color={tones[tone].text}
        onPress={() => navigation.navigate("FindingDetail", { findingId: finding.id })}
      />
    );
  });
}
