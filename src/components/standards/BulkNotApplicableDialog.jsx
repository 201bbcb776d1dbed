import { formatCount } from "../../lib/format";
import { useActions } from "../../store/hooks";
import { useToasts } from "../hooks/useToasts";
import NotApplicableDialog from "./NotApplicableDialog";

/** Marks `requirements` as not applicable with one reason, and then calls `onSaved`. */
export default function BulkNotApplicableDialog({ requirements, onSaved, onDismiss }) {
  const { updateRequirement } = useActions();
  const { showSuccess } = useToasts();
  const countText = formatCount(requirements.length, "requirement");

  async function markNotApplicable(values) {
    for (const { id } of requirements) await updateRequirement(id, values);
    showSuccess(`Marked ${countText} as not applicable.`);
    onSaved();
  }

  return <NotApplicableDialog onSubmit={markNotApplicable} onDismiss={onDismiss} />;
}
