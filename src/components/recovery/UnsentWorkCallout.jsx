import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectUnsentCount } from "../../store/selectors/sync";
import Callout from "../Callout";

/** Says how many of the user's changes exist only on the device. */
export default function UnsentWorkCallout() {
  const unsentCount = useSessionState(selectUnsentCount);
  if (unsentCount === 0) {
    return (
      <Callout
        tone="success"
        icon="cloud-check-outline"
        title="Everything you saved is safe"
        message="No changes are waiting to sync."
      />
    );
  }
  return (
    <Callout
      tone="success"
      icon="shield-check-outline"
      title={`${formatCount(unsentCount, "unsent change is", "unsent changes are")} safe`}
      message="Unsent work stays on this phone until it has synced, whichever button you choose."
    />
  );
}
