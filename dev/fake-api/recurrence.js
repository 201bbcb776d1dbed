import { add, format, parseISO } from "date-fns";

import { getDateAtOffset } from "../../src/domain/dates";
import { MUTATION_DEFINITIONS } from "../../src/sync/mutations";
import { createId } from "../stack/createId";

const PERIOD_BY_RECURRENCE = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  half_yearly: { months: 6 },
  yearly: { years: 1 },
};

/** Unlike the server, the fake keeps no anchor date: a series stays on a short month's last day. */
export function createNextOccurrence({ database, orgId, actor, now, utcOffsetMinutes }, task) {
  const today = getDateAtOffset(Date.parse(now), utcOffsetMinutes);
  let { dueDate } = task;
  do {
    dueDate = format(add(parseISO(dueDate), PERIOD_BY_RECURRENCE[task.recurrence]), "yyyy-MM-dd");
  } while (dueDate <= today);
  const id = createId();
  const payload = { ...task, id, eventId: createId(), dueDate };
  const mutation = { orgId, userId: actor.userId, clientTime: now };
  database.commit(orgId, (draft) => {
    MUTATION_DEFINITIONS.createTask.apply(draft, payload, mutation);
    draft.update("tasks", id, { previousTaskId: task.id });
  });
}
