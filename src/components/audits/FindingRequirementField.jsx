import { useMemo } from "react";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { selectRequirementsById } from "../../store/selectors/records";
import { selectRequirementOptions } from "../../store/selectors/taskDetail";
import PickerField from "../forms/PickerField";

/**
 * The picker for the field "requirementId" of a form's `control`. It offers the scope of the audit
 * `auditId`, and the requirement of the `finding` being edited even if that has left the scope.
 */
export default function FindingRequirementField({ control, auditId, finding }) {
  const standardIds = useSessionState((state) => selectAuditsById(state).get(auditId)?.standardIds);
  const requirementsById = useSessionState(selectRequirementsById);
  const allOptions = useSessionState(selectRequirementOptions);
  const isLocked = Boolean(finding?.correctiveTaskId);

  const options = useMemo(() => {
    const scopeOptions = allOptions.filter(({ value }) =>
      standardIds?.includes(requirementsById.get(value).standardId),
    );
    if (!finding || scopeOptions.some(({ value }) => value === finding.requirementId)) {
      return scopeOptions;
    }
    const { requirementId: value, requirementCode: code, requirementText: label } = finding;
    return [{ value, code, label, description: "No longer in scope" }, ...scopeOptions];
  }, [allOptions, standardIds, requirementsById, finding]);

  return (
    <PickerField
      control={control}
      name="requirementId"
      label="Requirement"
      hint={isLocked ? MESSAGE_BY_ERROR_CODE.requirement_locked : undefined}
      options={options}
      isDisabled={isLocked}
      searchPlaceholder="Find a code or word"
      emptyMessage="The standards in this audit have no requirements yet."
    />
  );
}
