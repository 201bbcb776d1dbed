import { listFindingsWithoutTask } from "../../domain/audits";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditFindings } from "../../store/selectors/audits";
import AppText from "../AppText";
import Callout from "../Callout";
import ConfirmDialog from "../ConfirmDialog";
import { formatFindingName } from "./auditText";

/** Asks before closing `audit`, and lists its minor findings that have no corrective task. */
export default function CloseAuditDialog({ audit, onDismiss }) {
  const { closeAudit } = useActions();
  const findings = useSessionState((state) => selectAuditFindings(state, audit.id));
  const minorFindings = listFindingsWithoutTask(findings, "minor");
  return (
    <ConfirmDialog
      title="Close this audit?"
      message={`“${audit.title}” becomes read-only for everyone, and can't be reopened or deleted. Its corrective tasks carry on.`}
      confirmLabel="Close audit"
      onConfirm={() => closeAudit(audit.id)}
      onDismiss={onDismiss}
    >
      {minorFindings.length > 0 && (
        <Callout
          icon="alert-circle-outline"
          title={`${formatCount(minorFindings.length, "minor finding has", "minor findings have")} no corrective task`}
          message="Corrective tasks can't be added after closing."
        />
      )}
      {minorFindings.map((finding) => (
        <AppText key={finding.id} numberOfLines={3}>
          <AppText variant="label">
            {`${formatFindingName(finding)} · ${finding.requirementCode}\n`}
          </AppText>
          {finding.description}
        </AppText>
      ))}
    </ConfirmDialog>
  );
}
