import { millisecondsInHour } from "date-fns/constants";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";

import { groupByKeys } from "./records";

// iOS keeps only 64 scheduled notifications per app.
export const MAX_REMINDER_COUNT = 60;
// Past this, one organisation's tasks with one due date share a reminder. A bulk assignment would
// otherwise fire dozens at once and displace every later one.
export const MAX_SEPARATE_TASK_COUNT = 3;

function planTaskReminders(tasks) {
  const groups = groupByKeys(tasks, ({ orgId, dueDate }) => [`${orgId}/${dueDate}`]);
  return Array.from(groups).flatMap(([groupId, items]) => {
    const triggerAtMs = subDays(parseISO(`${items[0].dueDate}T09:00`), 1).getTime();
    return items.length > MAX_SEPARATE_TASK_COUNT
      ? { id: groupId, triggerAtMs, items }
      : items.map((item) => ({ id: item.id, triggerAtMs, items: [item] }));
  });
}

function planEventReminder(item, startInstant) {
  return { id: item.id, triggerAtMs: Date.parse(startInstant) - millisecondsInHour, items: [item] };
}

/**
 * Returns the nearest future reminders as `{id, triggerAtMs, items}`: at 09:00 in the device's zone
 * on the day before a task is due, and an hour before a meeting or a training session.
 * `isEnabledByKind` has a boolean for tasks, meetings and trainingSessions.
 */
export function planReminders({ assignments, isEnabledByKind, nowMs }) {
  const listEnabled = (kind) =>
    isEnabledByKind[kind] ? assignments.filter((item) => item.kind === kind) : [];
  return [
    ...planTaskReminders(listEnabled("tasks")),
    ...listEnabled("meetings").map((item) => planEventReminder(item, item.scheduledAt)),
    ...listEnabled("trainingSessions").map((item) => planEventReminder(item, item.date)),
  ]
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .sort(
      (first, second) => first.triggerAtMs - second.triggerAtMs || (first.id < second.id ? -1 : 1),
    )
    .slice(0, MAX_REMINDER_COUNT);
}
