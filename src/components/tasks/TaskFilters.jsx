import { useSessionState } from "../../store/hooks";
import { selectTasksByFilter } from "../../store/selectors/taskLists";
import FilterChips from "../FilterChips";
import { FILTER_LABELS, TASK_VIEWS } from "./taskViews";

/** The status filters of `view`, with their counts. */
export default function TaskFilters({ view, filter, onChange }) {
  const tasksByFilter = useSessionState((state) => selectTasksByFilter(state, view));
  const options = TASK_VIEWS[view].filters
    .map((value) => ({ value, label: FILTER_LABELS[value], count: tasksByFilter[value].length }))
    .filter(({ value, count }) => value !== "unassigned" || count > 0 || value === filter);
  return <FilterChips label="Status" options={options} value={filter} onChange={onChange} />;
}
