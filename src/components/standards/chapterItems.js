// A longer standard opens as a table of contents, unless one chapter holds all of it.
const MAX_EXPANDED_REQUIREMENT_COUNT = 50;

export const hasCriteria = ({ query, filter }) => query !== "" || filter !== "any";

function createRequirementItems({ chapter, matches }) {
  if (matches.length === 0) return [{ id: `${chapter.id}/empty`, type: "empty" }];
  return matches.map((requirement, index) => ({
    id: requirement.id,
    type: "requirement",
    requirement,
    isLast: index === matches.length - 1,
  }));
}

/** Flattens `sections` into List items. `isExpandedById` has the chapters that the user toggled. */
export function createChapterItems(sections, { criteria, isExpandedById, hasActions }) {
  const totalCount = sections.reduce((sum, { matches }) => sum + matches.length, 0);
  const shouldExpandAll = criteria.query !== "" || totalCount <= MAX_EXPANDED_REQUIREMENT_COUNT;

  return sections.flatMap((section) => {
    const { id } = section.chapter;
    const matchCount = section.matches.length;
    if (matchCount === 0 && hasCriteria(criteria)) return [];
    const isExpandedByDefault = matchCount > 0 && (shouldExpandAll || matchCount === totalCount);
    const isExpanded = isExpandedById[id] ?? isExpandedByDefault;
    const heading = { id, type: "chapter", section, isExpanded };
    if (!isExpanded) return [heading];

    const actions = hasActions ? [{ id: `${id}/actions`, type: "actions", section }] : [];
    return [heading].concat(actions, createRequirementItems(section));
  });
}
