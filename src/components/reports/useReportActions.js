import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

/** Returns a Header's `actions`: one that opens a report, or none for a role without reports. */
export function useReportActions({ text, label }, onPress) {
  const canRead = useSessionState((state) => selectCan(state, "read_reports"));
  return canRead ? [{ icon: "share-variant-outline", text, label, onPress }] : [];
}
