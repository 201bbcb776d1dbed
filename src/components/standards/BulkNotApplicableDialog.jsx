import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectRequirementsById } from "../../store/selectors/records";
import { useToasts } from "../hooks/useToasts";
import NotApplicableDialog from "./NotApplicableDialog";

/** Marks `requirements` as not applicable with one reason, and then calls `onSaved`. */
export default function BulkNotApplicableDialog({
  requirements,
  onSaved,
  blockedReason,
  onDismiss,
}) {
  const { updateRequirement } = useActions();
  const { showSuccess } = useToasts();
  const requirementsById = useSessionState(selectRequirementsById);
  const countText = formatCount(requirements.length, "requirement");

  async function markNotApplicable(values) {
    // This skips deleted requirements, and on a retry those that are already saved.
    const remainingRequirements = requirements.filter(
      ({ id }) => requirementsById.get(id)?.applicable,
    );
    for (const { id } of remainingRequirements) await updateRequirement(id, values);
    showSuccess(`Marked ${countText} as not applicable.`);
    onSaved();
  }

  return (
    <NotApplicableDialog
      title={`Mark ${countText} as not applicable`}
      onSubmit={markNotApplicable}
      blockedReason={blockedReason}
      onDismiss={onDismiss}
    />
  );
}
