import Button from "../Button";
import Callout from "../Callout";
import { useAnnouncement } from "../hooks/useAnnouncement";

/** Replaces the buttons of a form that can no longer be saved. `reason`: see useBlockedReason. */
export default function BlockedFormNotice({ reason, onClose }) {
  useAnnouncement(reason);
  return (
    <>
      <Callout
        tone="danger"
        icon="alert-circle-outline"
        title={reason}
        message="This can't be saved. Copy any text you need first."
      />
      <Button variant="secondary" label="Close without saving" onPress={onClose} />
    </>
  );
}
