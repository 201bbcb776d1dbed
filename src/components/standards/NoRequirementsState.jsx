import Callout from "../Callout";
import EmptyState from "../EmptyState";

/** The empty state of a standard. With `onAddStarter` it offers the starter checklist. */
export default function NoRequirementsState({ canEdit, onAddStarter }) {
  if (onAddStarter) {
    return (
      <Callout
        tone="accent"
        icon="format-list-checks"
        title="No requirements yet"
        message="Import your own copy of the standard. Without one, begin with our starter checklist."
        action={{ label: "Add starter checklist", onPress: onAddStarter }}
      />
    );
  }
  return (
    <EmptyState
      icon="format-list-checks"
      title="No requirements yet"
      message={
        canEdit
          ? "Import a spreadsheet, paste a list, or add them one at a time."
          : "They appear here once an Owner or a Consultant adds them."
      }
    />
  );
}
