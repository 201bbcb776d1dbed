import { createSelector } from "reselect";

import {
  collectAssignments,
  createMutationMatcher,
  flattenAssignments,
  overlayAssignments,
} from "../../domain/assignments";
import { getDateAtOffset } from "../../domain/dates";
import { groupByKeys } from "../../domain/records";
import { planReminders } from "../../domain/reminders";
import { groupByDueDate } from "../../domain/taskLists";
import { compareByDueDate } from "../../domain/tasks";
import { selectActor } from "./organisations";
import { selectAppliedMutations, selectRecords, selectToday } from "./records";

const selectLocalAssignments = createSelector([selectRecords, selectActor], (records, actor) =>
  flattenAssignments(collectAssignments(records, actor)),
);

/** False for an organisation that was opened from an older cache and has not been pulled since. */
function selectIsReplicaCurrent({ replica, assignments: { serverTime } }) {
  if (!replica.isLoaded) return false;
  return serverTime === null || Date.parse(replica.lastSyncedAt) >= Date.parse(serverTime);
}

export const selectOrganisationsById = createSelector(
  [(state) => state.organisations],
  (organisations) => new Map(organisations?.map((item) => [item.id, item])),
);

/**
 * The pending work in all of the user's organisations. The open one's records replace the server's
 * list; if they are the older of the two, only their queued changes do.
 */
export const selectAssignments = createSelector(
  [
    (state) => state.assignments.items,
    selectLocalAssignments,
    (state) => (selectIsReplicaCurrent(state) ? state.orgId : null),
    selectAppliedMutations,
    selectOrganisationsById,
  ],
  (serverItems, localItems, currentOrgId, mutations, organisationsById) => {
    const isLocal = currentOrgId
      ? ({ orgId }) => orgId === currentOrgId
      : createMutationMatcher(mutations);
    return overlayAssignments(serverItems, localItems, isLocal).filter(({ orgId }) =>
      organisationsById.has(orgId),
    );
  },
);

/** Not memoised, because the result depends on the time. */
export function buildReminderPlan(assignments, preferences, clockOffsetMs) {
  const isEnabledByKind = {
    tasks: preferences.remindsOfTasks,
    meetings: preferences.remindsOfMeetings,
    trainingSessions: preferences.remindsOfTraining,
  };
  return planReminders({ assignments, isEnabledByKind, nowMs: Date.now() + clockOffsetMs });
}

/** The selectors of buildReminderPlan's arguments. */
export const REMINDER_INPUT_SELECTORS = [
  selectAssignments,
  (state) => state.preferences,
  (state) => state.clockOffsetMs,
];

export const selectHasReminders = createSelector(
  REMINDER_INPUT_SELECTORS,
  (...inputs) => buildReminderPlan(...inputs).length > 0,
);

/** The tasks or reviews, by due date, each with its organisation's name and date. */
const selectTasksOfKind = createSelector(
  [
    (state, kind) => kind,
    selectAssignments,
    selectOrganisationsById,
    (state) => state.clockOffsetMs,
    // Recomputes the dates at midnight.
    selectToday,
  ],
  (kind, assignments, organisationsById, clockOffsetMs) => {
    const nowMs = Date.now() + clockOffsetMs;
    return assignments
      .filter((item) => item.kind === kind)
      .sort(compareByDueDate)
      .map((item) => {
        const { name, utcOffsetMinutes } = organisationsById.get(item.orgId);
        return { ...item, organisationName: name, today: getDateAtOffset(nowMs, utcOffsetMinutes) };
      });
  },
);

export const selectAssignmentCount = (state, kind) => selectTasksOfKind(state, kind).length;

/** Reviews by organisation, so that working through them opens each organisation once. */
export const selectAllReviews = createSelector(
  [(state) => selectTasksOfKind(state, "reviews"), selectOrganisationsById],
  (reviews, organisationsById) => {
    const reviewsByOrgId = groupByKeys(reviews, ({ orgId }) => [orgId]);
    return Array.from(organisationsById.keys()).flatMap((id) => reviewsByOrgId.get(id) ?? []);
  },
);

function buildGroupItems(heading, assignments) {
  const rows = assignments.map((assignment, index) => ({
    id: assignment.id,
    assignment,
    isFirst: index === 0,
    isLast: index === assignments.length - 1,
  }));
  return rows.length > 0 ? [heading, ...rows] : [];
}

/** Flat list items: each organisation's `{id, title}` heading, then its reviews. */
export const selectAllReviewItems = createSelector([selectAllReviews], (reviews) =>
  Array.from(groupByKeys(reviews, ({ orgId }) => [orgId])).flatMap(([id, items]) =>
    buildGroupItems({ id, title: items[0].organisationName }, items),
  ),
);

/** Flat list items: each due group's `{id, group}` heading, then its tasks. */
export const selectAllTaskItems = createSelector(
  [(state) => selectTasksOfKind(state, "tasks")],
  (tasks) => {
    // Organisations in different time zones can be on different dates.
    const groupings = Array.from(
      groupByKeys(tasks, ({ today }) => [today]),
      ([today, items]) => groupByDueDate(items, today),
    );
    return Object.keys(groupings[0] ?? {}).flatMap((group) => {
      const items = groupings.flatMap((groups) => groups[group]).sort(compareByDueDate);
      return buildGroupItems({ id: group, group }, items);
    });
  },
);
