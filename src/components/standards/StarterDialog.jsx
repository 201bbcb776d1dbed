import { formatCount } from "../../lib/format";
import { useActions } from "../../store/hooks";
import Callout from "../Callout";
import ConfirmDialog from "../ConfirmDialog";
import { useToasts } from "../hooks/useToasts";

/** Asks before adding `starter`, the result of findStarter, to the standard with `standardId`. */
export default function StarterDialog({ standardId, starter, onDismiss }) {
  const { addStarterChecklist } = useActions();
  const { showSuccess } = useToasts();
  const { outline, missingRequirements } = starter;
  const countText = formatCount(missingRequirements.length, "requirement");

  async function confirmAddition() {
    await addStarterChecklist(standardId);
    showSuccess(`Added ${countText}.`);
  }

  return (
    <ConfirmDialog
      title="Add the starter checklist?"
      message={`This adds ${countText} for ${outline.code} (${outline.version}), each with its real code and what to show in plain words. Any that you already have stay as they are.`}
      confirmLabel="Add"
      onConfirm={confirmAddition}
      onDismiss={onDismiss}
    >
      <Callout
        tone="neutral"
        message="It isn't the official text, so the title begins “Starter checklist” until you import your own copy over it. That keeps the tasks."
      />
    </ConfirmDialog>
  );
}
