import Button from "../Button";
import Callout from "../Callout";
import { useAnnouncement } from "../hooks/useAnnouncement";

/**
 * Replaces the buttons of a form that can no longer be saved. `reason`: see useBlockedReason.
 * `hasTextToCopy` is false for a form without a text field.
 */
export default function BlockedFormNotice({ reason, hasTextToCopy = true, onClose }) {
  useAnnouncement(reason);
  return (
    <>
      <Callout
        tone="danger"
        icon="alert-circle-outline"
        title={reason}
        message={
          hasTextToCopy
            ? "This can't be saved. Copy any text you need first."
            : "This can't be saved."
        }
      />
      <Button variant="secondary" label="Close without saving" onPress={onClose} />
    </>
  );
}
