import { checklistNoteSchema } from "../../domain/auditValidation";
import { useActions } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useAuditBlockedReason } from "./useAuditBlockedReason";

/** Edits the `note` of a checklist `item` of the audit `auditId`. */
export default function ChecklistNoteDialog({ auditId, item, onDismiss }) {
  const { setChecklistResult } = useActions();
  const original = { note: item.note };
  const form = useSchemaForm(checklistNoteSchema, original);
  const blockedReason = useAuditBlockedReason(auditId, "record_audits");
  return (
    <FormDialog
      title={`Note on ${item.code}`}
      form={form}
      submitLabel="Save note"
      onSubmit={(values) => setChecklistResult(auditId, item.requirementId, values, original)}
      onDismiss={onDismiss}
      blockedReason={blockedReason}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What did you see, and where?"
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
