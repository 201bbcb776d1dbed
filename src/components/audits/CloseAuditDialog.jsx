import { listFindingsWithoutTask } from "../../domain/audits";
import { conclusionSchema } from "../../domain/auditValidation";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditFindings } from "../../store/selectors/audits";
import AppText from "../AppText";
import Callout from "../Callout";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { formatFindingName } from "./auditText";
import ChecklistWarning from "./ChecklistWarning";

/** Asks for the conclusion of `audit`, and lists its minor findings that have no corrective task. */
export default function CloseAuditDialog({ audit, blockedReason, onDismiss }) {
  const { closeAudit } = useActions();
  const findings = useSessionState((state) => selectAuditFindings(state, audit.id));
  const minorFindings = listFindingsWithoutTask(findings, "minor");
  const form = useSchemaForm(conclusionSchema, { conclusion: "" });
  return (
    <FormDialog
      title="Close this audit?"
      form={form}
      submitLabel="Close audit"
      onSubmit={({ conclusion }) => closeAudit(audit.id, conclusion)}
      onDismiss={onDismiss}
      blockedReason={blockedReason}
    >
      <AppText>{`“${audit.title}” becomes read-only for everyone, and can't be reopened or deleted. Its corrective tasks carry on.`}</AppText>
      <ChecklistWarning audit={audit} />
      <TextField
        control={form.control}
        name="conclusion"
        label="Conclusion"
        hint="Printed in the audit report. It can't be added or changed later."
        multiline
      />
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
    </FormDialog>
  );
}
