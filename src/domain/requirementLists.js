import { createSearchTextGetter, filterByQuery } from "./search";

const getSearchText = createSearchTextGetter(({ code, text }) => [code, text]);

/** The filters that `requirement` passes, besides "any". */
function getFilters(requirement, { statusByRequirementId, tasksByRequirementId }) {
  if (!requirement.applicable) return ["not_applicable"];
  const status = statusByRequirementId.get(requirement.id);
  return tasksByRequirementId.has(requirement.id) ? [status] : [status, "no_task"];
}

/**
 * Gives each of a standard's `sections` the `matches` of `query` and `filter`, which is a status,
 * "no_task" or "any". `countByFilter` counts the matches of `query` under each filter that has any.
 * `context` is `{statusByRequirementId, tasksByRequirementId}`.
 */
export function searchSections(sections, { query, filter }, context) {
  const countByFilter = {};
  const searchedSections = sections.map((section) => {
    const matches = [];
    for (const requirement of filterByQuery(section.requirements, query, getSearchText)) {
      for (const name of ["any", ...getFilters(requirement, context)]) {
        countByFilter[name] = (countByFilter[name] ?? 0) + 1;
        if (name === filter) matches.push(requirement);
      }
    }
    return { ...section, matches };
  });
  return { sections: searchedSections, countByFilter };
}

/** The ids of those `requirements` that can be selected to be given a task. */
export function getAssignableIds(requirements) {
  return requirements.filter(({ applicable }) => applicable).map(({ id }) => id);
}

/** Reorders `tasks`, which are sorted by due date: unfinished ones, then accepted ones reversed. */
export function orderUnfinishedFirst(tasks) {
  const isAccepted = ({ status }) => status === "accepted";
  return [...tasks.filter((task) => !isAccepted(task)), ...tasks.filter(isAccepted).reverse()];
}
