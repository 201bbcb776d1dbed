import { useDeferredValue, useMemo, useState } from "react";
import { useSessionState } from "../../store/hooks";
import { selectRequirementSearch } from "../../store/selectors/requirements";

/** The query and filter of the standard with `standardId`, and the result of searchSections. */
export function useRequirementSearch(standardId) {
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("any");
  // The list follows the input at a lower priority, so that typing never waits for it.
  const deferredQuery = useDeferredValue(query).trim();
  const criteria = useMemo(() => ({ query: deferredQuery, filter }), [deferredQuery, filter]);
  const result = useSessionState((state) => selectRequirementSearch(state, standardId, criteria));
  return { ...result, query, setQuery, setFilter, criteria };
}
