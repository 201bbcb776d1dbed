import { AUDIT_STATUS_LABELS } from "../../lib/labels";
import Chip from "../Chip";
import { AUDIT_STATUS_APPEARANCE } from "../statusAppearance";

export default function AuditStatusChip({ status }) {
  return <Chip label={AUDIT_STATUS_LABELS[status]} {...AUDIT_STATUS_APPEARANCE[status]} />;
}
