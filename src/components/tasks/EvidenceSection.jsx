import { useState } from "react";
import { View } from "react-native";
import { MAX_EVIDENCE_BYTES, MAX_EVIDENCE_COUNT } from "../../domain/limits";
import { getEvidenceChangeError } from "../../domain/tasks";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { formatFileSize } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectEvidenceCount, selectTaskEvidence } from "../../store/selectors/evidence";
import { selectActor } from "../../store/selectors/organisations";
import AppText from "../AppText";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import SectionHeader from "../SectionHeader";
import EvidencePicker from "./EvidencePicker";
import EvidenceRow from "./EvidenceRow";
import RemoveEvidenceDialog from "./RemoveEvidenceDialog";

const FILE_TYPES_HINT = `Add photos, PDFs or Office files, up to ${formatFileSize(MAX_EVIDENCE_BYTES)} each.`;

/** A task's files, with the controls to add and remove them if the user may. */
export default function EvidenceSection({ task }) {
  const actor = useSessionState(selectActor);
  const evidenceList = useSessionState((state) => selectTaskEvidence(state, task.id));
  const evidenceCount = useSessionState((state) => selectEvidenceCount(state, task.id));
  const [evidenceToRemove, setEvidenceToRemove] = useState(null);
  const changeError = getEvidenceChangeError(actor, task);
  const canChange = changeError === null;

  return (
    <>
      <SectionHeader title="Evidence" detail={`${evidenceCount} of ${MAX_EVIDENCE_COUNT}`} />
      <View>
        {evidenceList.map((evidence, index) => (
          <EvidenceRow
            key={evidence.id}
            evidence={evidence}
            isFirst={index === 0}
            isLast={index === evidenceList.length - 1}
            // A failed upload blocks the task's later changes, so it is removable even when locked.
            onRemove={canChange || evidence.uploadState === "failed" ? setEvidenceToRemove : null}
          />
        ))}
        {evidenceList.length === 0 && (
          <CardRow isFirst isLast>
            <RowContent
              leading={<IconTile icon="paperclip" />}
              title="No evidence yet"
              subtitle={canChange ? FILE_TYPES_HINT : "Files appear here as they are added."}
            />
          </CardRow>
        )}
      </View>
      {canChange && <EvidencePicker taskId={task.id} />}
      {changeError === "evidence_locked" && (
        <AppText variant="secondary">{MESSAGE_BY_ERROR_CODE.evidence_locked}</AppText>
      )}
      {evidenceToRemove && (
        <RemoveEvidenceDialog
          evidence={evidenceToRemove}
          onDismiss={() => setEvidenceToRemove(null)}
        />
      )}
    </>
  );
}
