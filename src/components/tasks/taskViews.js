import { hasPermission } from "../../domain/permissions";
import { TASK_STATUS_LABELS } from "../../lib/labels";

const STATUS_FILTERS = ["todo", "overdue", "rejected", "submitted", "accepted"];

/** The views of the Tasks tab. `action` is the permission that a view needs. */
export const TASK_VIEWS = {
  mine: { label: "My tasks", action: "be_assignee", filters: STATUS_FILTERS },
  review: { label: "To review", action: "review_tasks", filters: ["any"] },
  all: { label: "All", filters: ["any", ...STATUS_FILTERS, "unassigned"] },
};

export const FILTER_LABELS = {
  any: "Any status",
  todo: "To do",
  overdue: "Overdue",
  rejected: TASK_STATUS_LABELS.rejected,
  submitted: TASK_STATUS_LABELS.submitted,
  accepted: TASK_STATUS_LABELS.accepted,
  unassigned: "Needs a new assignee",
};

export function getAllowedViews(role) {
  return Object.keys(TASK_VIEWS).filter((view) => {
    const { action } = TASK_VIEWS[view];
    return !action || hasPermission(role, action);
  });
}

/** Returns the route's `{view, filter}`, each replaced by its default if `role` cannot use it. */
export function resolveListParams(role, defaultView, params = {}) {
  const view = getAllowedViews(role).includes(params.view) ? params.view : defaultView;
  const { filters } = TASK_VIEWS[view];
  return { view, filter: filters.includes(params.filter) ? params.filter : filters[0] };
}
