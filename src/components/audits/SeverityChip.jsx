import { SEVERITY_LABELS } from "../../lib/labels";
import Chip from "../Chip";
import { SEVERITY_APPEARANCE } from "../statusAppearance";

export default function SeverityChip({ severity }) {
  return <Chip label={SEVERITY_LABELS[severity]} {...SEVERITY_APPEARANCE[severity]} />;
}
