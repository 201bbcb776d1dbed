import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { selectRequirementSummary } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/RequirementRow.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import RequirementStatusChip from "../RequirementStatusChip";
import SelectableRow from "../SelectableRow";
import WaitingMark from "../WaitingMark";
import { formatShortReason } from "./statusReasonText";

/** Subscribes to its own summary, so a change to one task renders only the rows that it affects. */
function RequirementRow({ requirement, isLast, isSelected, onSelect }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const summary = useSessionState(
    useShallow((state) => selectRequirementSummary(state, requirement)),
  );
  const reason = requirement.applicable
    ? formatShortReason(summary, today)
    : requirement.notApplicableReason;

  return (
    <SelectableRow
      recordId={requirement.id}
      isSelected={isSelected}
      onSelect={requirement.applicable ? onSelect : undefined}
      isLast={isLast}
      onPress={() => navigation.navigate("RequirementDetail", { requirementId: requirement.id })}
    >
      <View style={styles.heading}>
        <AppText variant="label" style={styles.code}>
          {requirement.code}
        </AppText>
        <WaitingMark recordId={requirement.id} />
        <RequirementStatusChip status={summary.status} />
      </View>
      <AppText numberOfLines={4}>{requirement.text}</AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {summary.status === "non_compliant" ? (
          <AppText variant="label" color={colors.dangerText}>
            {reason}
          </AppText>
        ) : (
          reason
        )}
        {summary.fileCount > 0 && ` · ${formatCount(summary.fileCount, "file")}`}
      </AppText>
    </SelectableRow>
  );
}

export default memo(RequirementRow);
