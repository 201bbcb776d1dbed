import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import Callout from "../Callout";

/** Says when there is no connection, or when a report would lack `unsentCount` changes. */
export default function ReportNotices({ unsentCount }) {
  const isConnected = useSessionState((state) => state.isConnected);
  if (!isConnected) {
    return (
      <Callout
        icon="cloud-off-outline"
        title="Reports need a connection"
        message="They are made from everyone's latest work. Connect, then try again."
      />
    );
  }
  if (unsentCount === 0) return null;
  return (
    <Callout
      icon="cloud-upload-outline"
      title={`${formatCount(unsentCount, "change hasn't", "changes haven't")} synced yet`}
      message="A report made now leaves out what is still only on this phone."
    />
  );
}
