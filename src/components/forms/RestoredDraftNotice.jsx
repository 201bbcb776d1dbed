import { useState } from "react";
import Callout from "../Callout";
import { useAnnouncement } from "../hooks/useAnnouncement";
import DiscardDialog from "./DiscardDialog";

const TITLE = "Draft restored";

/** Says that a form starts with a restored draft. `onDiscard` is called after a confirmation. */
export default function RestoredDraftNotice({ onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(TITLE);
  return (
    <>
      <Callout
        tone="info"
        icon="history"
        title={TITLE}
        message="What you entered last time is here, but isn't saved yet."
        action={{ label: "Discard draft", onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <DiscardDialog onDiscard={onDiscard} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
