import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { CHECKLIST_RESULT_LABELS } from "../../lib/labels";
import { useActions, useSessionState } from "../../store/hooks";
import { selectChecklistResult } from "../../store/selectors/audits";
import { styles } from "../../styles/components/audits/ChecklistRow.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import { useToasts } from "../hooks/useToasts";
import IconButton from "../IconButton";
import { CHECKLIST_RESULT_APPEARANCE } from "../statusAppearance";
import WaitingMark from "../WaitingMark";
import { selectEvidenceText } from "./checklistEvidence";
import ChecklistFindings from "./ChecklistFindings";
import ChecklistLink from "./ChecklistLink";
import ResultToggle from "./ResultToggle";

/**
 * One checklist `item` of the audit `auditId`. With `canMark` it has the controls and the current
 * evidence. It subscribes to its own result, so a tap renders no other row.
 */
function ChecklistRow({ auditId, item, canMark, isLast, onEditNote }) {
  const { requirementId, code, text } = item;
  const navigation = useNavigation();
  const { setChecklistResult } = useActions();
  const { showError } = useToasts();
  const record = useSessionState((state) => selectChecklistResult(state, auditId, requirementId));
  const evidenceText = useSessionState((state) => selectEvidenceText(state, requirementId));
  const { result = null, note = "" } = record ?? {};

  function toggleResult(value) {
    const values = { result: value === result ? null : value };
    setChecklistResult(auditId, requirementId, values).catch(showError);
  }

  return (
    <CardRow isLast={isLast}>
      <ChipRow>
        <ChipRow style={styles.code}>
          <AppText variant="label">{code}</AppText>
          {record && <WaitingMark recordId={record.id} />}
        </ChipRow>
        {canMark && !evidenceText && <AppText variant="secondary">No evidence</AppText>}
        {!canMark && result && (
          <Chip label={CHECKLIST_RESULT_LABELS[result]} {...CHECKLIST_RESULT_APPEARANCE[result]} />
        )}
      </ChipRow>
      <AppText>{text}</AppText>
      {canMark && evidenceText && (
        <ChecklistLink
          icon="paperclip"
          text={evidenceText}
          onPress={() => navigation.navigate("RequirementDetail", { requirementId })}
        />
      )}
      {canMark && (
        <View style={styles.controls}>
          {Object.keys(CHECKLIST_RESULT_LABELS).map((value) => (
            <ResultToggle
              key={value}
              code={code}
              result={value}
              isChecked={value === result}
              onPress={() => toggleResult(value)}
            />
          ))}
          <IconButton
            isOutlined
            icon={note ? "comment-edit-outline" : "comment-plus-outline"}
            label={`${code}: ${note ? "Edit note" : "Add note"}`}
            color={colors.labelText}
            onPress={() => onEditNote({ ...item, note })}
          />
        </View>
      )}
      {note ? (
        <View style={styles.note}>
          <AppText variant="secondary" color={colors.labelText} selectable>
            {note}
          </AppText>
        </View>
      ) : null}
      <ChecklistFindings
        auditId={auditId}
        requirementId={requirementId}
        note={note}
        canRaise={canMark && result === "gap"}
      />
    </CardRow>
  );
}

export default memo(ChecklistRow);
