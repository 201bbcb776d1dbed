import { useDeferredValue, useMemo, useState } from "react";
import { isToDo } from "../../domain/tasks";
import { useSessionState } from "../../store/hooks";
import { selectRole } from "../../store/selectors/organisations";
import { selectStandardsById, selectTasksById } from "../../store/selectors/records";
import { selectTasksByFilter } from "../../store/selectors/taskLists";
import { selectMyTasks, selectTasksToReview } from "../../store/selectors/tasks";
import { getAllowedViews, resolveListParams } from "./taskViews";

/** The first view that is not empty. A Member's default is always their own tasks. */
function selectDefaultView(state) {
  const role = selectRole(state);
  const views = getAllowedViews(role);
  if (role === "member" || selectTasksById(state).size === 0) return views[0];
  if (views.includes("mine") && selectMyTasks(state).some(isToDo)) return "mine";
  return selectTasksToReview(state).length > 0 ? "review" : "all";
}

/** The state of the Tasks tab, from its route's `params` and the typed query, and what matches it. */
export function useTaskSearch(params) {
  const role = useSessionState(selectRole);
  const defaultView = useSessionState(selectDefaultView);
  const { view, filter } = resolveListParams(role, defaultView, params);
  const [query, setQuery] = useState("");
  // The list renders at a lower priority than the input, so that it does not block typing.
  const deferredQuery = useDeferredValue(query).trim();
  const assigneeId = view === "mine" ? undefined : params?.assigneeId;
  const standardId = useSessionState(
    (state) => selectStandardsById(state).get(params?.standardId)?.id,
  );
  const criteria = useMemo(
    () => ({ query: deferredQuery, assigneeId, standardId }),
    [deferredQuery, assigneeId, standardId],
  );
  const tasksByFilter = useSessionState((state) => selectTasksByFilter(state, view, criteria));
  return { view, filter, query, setQuery, criteria, tasksByFilter };
}
