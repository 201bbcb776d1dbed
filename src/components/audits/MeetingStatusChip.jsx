import Chip from "../Chip";

export default function MeetingStatusChip({ isDone }) {
  return isDone ? <Chip label="Done" tone="success" /> : <Chip label="Pending" />;
}
