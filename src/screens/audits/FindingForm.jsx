import { useWatch } from "react-hook-form";
import FindingRequirementField from "../../components/audits/FindingRequirementField";
import { useAuditBlockedReason } from "../../components/audits/useAuditBlockedReason";
import ChoiceField from "../../components/forms/ChoiceField";
import FormScreen from "../../components/forms/FormScreen";
import TextField from "../../components/forms/TextField";
import { useDraftForm } from "../../components/hooks/useDraftForm";
import { SEVERITIES } from "../../domain/audits";
import { findingSchema } from "../../domain/auditValidation";
import { SEVERITY_LABELS } from "../../lib/labels";
import { useActions, useSessionState } from "../../store/hooks";
import { selectFindingsById } from "../../store/selectors/audits";
import { selectRequirementsById } from "../../store/selectors/records";

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] }));

const SEVERITY_HINTS = {
  observation: "The requirement is met, but this could be better.",
  minor: "An isolated lapse. A corrective task is optional.",
  major: "Needs a corrective task. The requirement is non-compliant until that task is accepted.",
};

/**
 * Edits the finding `findingId`, or adds one to the audit `auditId`. A new finding starts with the
 * `requirementId` and `description` given.
 */
export default function FindingForm({ route }) {
  const { auditId, findingId, requirementId = "", description = "" } = route.params;
  const { createFinding, updateFinding } = useActions();
  const finding = useSessionState((state) => selectFindingsById(state).get(findingId));
  const requirementsById = useSessionState(selectRequirementsById);
  const initialValues = finding ?? { requirementId, severity: "", description };
  const blockedReason = useAuditBlockedReason(
    auditId,
    "record_audits",
    findingId && !finding && "finding",
  );
  const { form, draft, originalValues } = useDraftForm(findingSchema, initialValues, {
    draftName: `finding/${findingId ?? `new/${auditId}/${requirementId}`}`,
    // A corrective task locks the picker, so a restored requirement could not be changed back.
    isValidIdByField: {
      requirementId: (id) => requirementsById.has(id) && !finding?.correctiveTaskId,
    },
  });
  const { control } = form;
  const severity = useWatch({ control, name: "severity" });

  const saveFinding = (values) =>
    findingId ? updateFinding(findingId, values, originalValues) : createFinding(auditId, values);

  return (
    <FormScreen
      title={findingId ? "Edit finding" : "New finding"}
      form={form}
      draft={draft}
      blockedReason={blockedReason}
      submitLabel={findingId ? "Save changes" : "Add finding"}
      onSubmit={saveFinding}
      fieldByErrorCode={{ requirement_locked: "requirementId" }}
    >
      <FindingRequirementField control={control} auditId={auditId} finding={finding} />
      <ChoiceField
        control={control}
        name="severity"
        label="Severity"
        hint={SEVERITY_HINTS[severity]}
        options={SEVERITY_OPTIONS}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What did you see, and where?"
        multiline
      />
    </FormScreen>
  );
}
