import { getPresenceLabel } from "../../lib/labels";
import Chip from "../Chip";

const APPEARANCE_BY_PRESENT = new Map([
  [true, { tone: "success", icon: "check" }],
  [false, { icon: "close" }],
]);

/** `present` is true, false or null, which reads "Invited" while `isUpcoming`. */
export default function PresenceChip({ present, isUpcoming }) {
  if (present === null && isUpcoming) return <Chip label="Invited" tone="info" />;
  return <Chip label={getPresenceLabel(present)} {...APPEARANCE_BY_PRESENT.get(present)} />;
}
