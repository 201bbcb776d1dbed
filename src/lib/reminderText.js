import { splitInstant } from "../domain/instants";
import { formatCount } from "./format";
import { MEETING_TYPE_LABELS } from "./labels";

function describeItem(item) {
  if (item.kind === "meetings") {
    const { time } = splitInstant(item.scheduledAt);
    return { title: `${MEETING_TYPE_LABELS[item.type]} meeting at ${time}`, name: item.auditTitle };
  }
  if (item.kind === "trainingSessions") {
    return { title: `Training at ${splitInstant(item.date).time}`, name: item.topic };
  }
  return { title: "Task due tomorrow", name: item.title };
}

/** The `title` and `body` of the notification for a planned reminder's `items`. */
export function describeReminder(items, organisationName) {
  if (items.length > 1) {
    return { title: `${formatCount(items.length, "task")} due tomorrow`, body: organisationName };
  }
  const { title, name } = describeItem(items[0]);
  return { title, body: `${name} · ${organisationName}` };
}
