import { useState } from "react";
import { formatCount } from "../../lib/format";
import { useActions } from "../../store/hooks";
import { useToasts } from "../hooks/useToasts";
import NotApplicableDialog from "./NotApplicableDialog";

/** Marks `requirements` as not applicable with one reason, and then calls `onSaved`. */
export default function BulkNotApplicableDialog({ requirements, onSaved, onDismiss }) {
  const { updateRequirement } = useActions();
  const { showSuccess } = useToasts();
  // `requirements` shrinks as each one is saved, so a retry after a failure skips those.
  const [countText] = useState(formatCount(requirements.length, "requirement"));

  async function markNotApplicable(values) {
    for (const { id } of requirements) await updateRequirement(id, values);
    showSuccess(`Marked ${countText} as not applicable.`);
    onSaved();
  }

  return (
    <NotApplicableDialog
      title={`Mark ${countText} as not applicable`}
      onSubmit={markNotApplicable}
      onDismiss={onDismiss}
    />
  );
}
