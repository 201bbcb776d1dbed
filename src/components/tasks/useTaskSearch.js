import { useDeferredValue, useMemo, useState } from "react";
import { useSessionState } from "../../store/hooks";
import { selectRole } from "../../store/selectors/organisations";
import { selectStandardsById } from "../../store/selectors/records";
import { selectTasksByFilter } from "../../store/selectors/taskLists";
import { resolveListParams } from "./taskViews";

/** The state of the Tasks tab, from its route's `params` and the typed query, and what matches it. */
export function useTaskSearch(params) {
  const { view, filter } = resolveListParams(useSessionState(selectRole), params);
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
