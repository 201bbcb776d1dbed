import { TASK_STATUS_LABELS } from "../lib/labels";
import Chip from "./Chip";
import { TASK_STATUS_APPEARANCE } from "./statusAppearance";

/** The chip for a task's `status`. */
export default function TaskStatusChip({ status }) {
  return <Chip label={TASK_STATUS_LABELS[status]} {...TASK_STATUS_APPEARANCE[status]} />;
}
