import { REQUIREMENT_STATUS_LABELS } from "../../lib/labels";
import FilterChips from "../FilterChips";
import ListToolbar from "../ListToolbar";

const FILTERS = [
  "any",
  "non_compliant",
  "no_task",
  "not_started",
  "in_progress",
  "compliant",
  "not_applicable",
];
const LABELS = { ...REQUIREMENT_STATUS_LABELS, any: "All", no_task: "No task yet" };

/** The controls of `search`, from useRequirementSearch, and the button that starts `selection`. */
export default function RequirementFilters({ search, selection }) {
  const { query, setQuery, setFilter, criteria, countByFilter } = search;
  const options = FILTERS.map((value) => ({
    value,
    label: LABELS[value],
    count: countByFilter[value] ?? 0,
  }));
  return (
    <ListToolbar
      value={query}
      onChange={setQuery}
      placeholder="Find a code or word"
      selection={selection}
    >
      <FilterChips label="Status" options={options} value={criteria.filter} onChange={setFilter} />
    </ListToolbar>
  );
}
