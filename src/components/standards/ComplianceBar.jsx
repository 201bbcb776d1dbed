import StackedBar from "../StackedBar";
import { REQUIREMENT_STATUS_APPEARANCE } from "../statusAppearance";
import { getStatusCounts } from "./progressText";

/** The applicable requirements of `progress` by status. The unfilled part is not_started. */
export default function ComplianceBar({ progress, isOnHeader }) {
  const segments = getStatusCounts(progress)
    .filter(({ status }) => status !== "not_started")
    .map(({ status, count }) => ({ tone: REQUIREMENT_STATUS_APPEARANCE[status].tone, count }));
  return (
    <StackedBar segments={segments} total={progress.applicableCount} isOnHeader={isOnHeader} />
  );
}
