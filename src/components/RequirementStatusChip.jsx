import { REQUIREMENT_STATUS_LABELS } from "../lib/labels";
import Chip from "./Chip";
import { REQUIREMENT_STATUS_APPEARANCE } from "./statusAppearance";

/** The chip for a requirement's `status`, which may be "not_applicable". */
export default function RequirementStatusChip({ status }) {
  return (
    <Chip label={REQUIREMENT_STATUS_LABELS[status]} {...REQUIREMENT_STATUS_APPEARANCE[status]} />
  );
}
