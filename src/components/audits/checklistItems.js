import { createSearchTextGetter, filterByQuery } from "../../domain/search";
import { formatChecklistCounts } from "./auditText";

// A longer list starts collapsed, unless it has only one chapter.
const MAX_EXPANDED_ITEM_COUNT = 50;

const FORMER_CHAPTER = { id: "former", code: "", title: "No longer in scope" };

const getSearchText = createSearchTextGetter(({ code, text }) => [code, text]);

/**
 * Returns a predicate on checklist items for `filter` ("all", "unchecked" or "gaps"). It reads a
 * snapshot of `results`, so a row that the user then marks stays on screen.
 */
export function createItemFilter(filter, results) {
  const outcomeById = new Map(results.map(({ requirementId, result }) => [requirementId, result]));
  if (filter === "unchecked") return ({ requirementId }) => !outcomeById.get(requirementId);
  if (filter === "gaps") return ({ requirementId }) => outcomeById.get(requirementId) === "gap";
  return () => true;
}

/**
 * Flattens the items of `checklist` that match `query` and `isMatch` into List items of type
 * "standard", "chapter" and "requirement". `isExpandedById` holds the chapters that the user toggled.
 */
export function getChecklistItems({ sections, formerItems }, { query, isMatch, isExpandedById }) {
  const findMatches = ({ items }) => filterByQuery(items.filter(isMatch), query, getSearchText);
  const groups = [
    ...sections.map((section) => ({ ...section, subtitle: formatChecklistCounts(section) })),
    { chapter: { ...FORMER_CHAPTER, items: formerItems }, subtitle: "Not counted" },
  ]
    .map((group) => ({ ...group, matches: findMatches(group.chapter) }))
    .filter(({ matches }) => matches.length > 0);
  const matchCount = groups.reduce((sum, { matches }) => sum + matches.length, 0);
  const isExpandedByDefault = matchCount <= MAX_EXPANDED_ITEM_COUNT || groups.length === 1;

  return groups.flatMap(({ standard, chapter, subtitle, matches }, groupIndex) => {
    const isExpanded = isExpandedById[chapter.id] ?? isExpandedByDefault;
    const startsStandard = standard && standard !== groups[groupIndex - 1]?.standard;
    const rows = (isExpanded ? matches : []).map((item, index) => ({
      id: item.requirementId,
      type: "requirement",
      item,
      isInScope: standard !== undefined,
      isLast: index === matches.length - 1,
    }));
    return [
      ...(startsStandard ? [{ id: standard.id, type: "standard", standard }] : []),
      { id: chapter.id, type: "chapter", chapter, subtitle, isExpanded },
    ].concat(rows);
  });
}
