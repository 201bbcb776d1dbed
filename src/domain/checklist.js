import { filterRecords, groupByKeys } from "./records";

const compareByOrder = (first, second) => first.order - second.order;

/**
 * The XOR of the two UUIDs. The server derives the same id, so devices that mark an item offline
 * name the same record.
 */
export function deriveResultId(auditId, requirementId) {
  return auditId.replace(/[0-9a-f]/g, (digit, index) =>
    (parseInt(digit, 16) ^ parseInt(requirementId[index], 16)).toString(16),
  );
}

/** An item is a requirement's {requirementId, code, text} on the checklist. */
function createStoredItem({ requirementId, requirementCode, requirementText }) {
  return { requirementId, code: requirementCode, text: requirementText };
}

/**
 * Returns the standards of `standardIds`, each with those of its `chapters` that have applicable
 * requirements. A chapter has its `requirementCount` and `items`.
 */
export function buildLiveScope({ standards, chapters, requirements }, standardIds) {
  const included = filterRecords(
    requirements,
    ({ standardId, applicable }) => applicable && standardIds.includes(standardId),
  ).sort(compareByOrder);
  const requirementsByChapterId = groupByKeys(included, ({ chapterId }) => [chapterId]);
  const includedChapters = filterRecords(chapters, ({ id }) => requirementsByChapterId.has(id));

  function createChapter({ id, code, title }) {
    const items = requirementsByChapterId
      .get(id)
      .map((item) => ({ requirementId: item.id, code: item.code, text: item.text }));
    return { id, code, title, requirementCount: items.length, items };
  }

  return standardIds
    .filter((id) => standards.has(id))
    .map((id) => standards.get(id))
    .map(({ id, code, title, version }) => ({
      id,
      code,
      title,
      version,
      chapters: includedChapters
        .filter(({ standardId }) => standardId === id)
        .sort(compareByOrder)
        .map(createChapter),
    }));
}

/** The shape of buildLiveScope for a closed audit, whose `items` are its stored `results`. */
export function buildClosedScope(closedScope, results) {
  const resultsByChapterId = groupByKeys([...results].sort(compareByOrder), ({ chapterId }) => [
    chapterId,
  ]);
  return closedScope.map((standard) => ({
    ...standard,
    chapters: standard.chapters.map((chapter) => ({
      ...chapter,
      items: (resultsByChapterId.get(chapter.id) ?? []).map(createStoredItem),
    })),
  }));
}

/**
 * Counts the `results` of an audit over its `scope`. Returns the totals, one of `sections` per
 * chapter, and the `formerItems` whose requirements have left the scope since they were marked.
 */
export function summariseChecklist(scope, results) {
  const unmatchedResults = new Map(results.map((result) => [result.requirementId, result]));
  const totals = { requirementCount: 0, checkedCount: 0, gapCount: 0 };

  const sections = scope.flatMap((standard) =>
    standard.chapters.map((chapter) => {
      const counts = { requirementCount: chapter.requirementCount, checkedCount: 0, gapCount: 0 };
      for (const { requirementId } of chapter.items) {
        const outcome = unmatchedResults.get(requirementId)?.result;
        unmatchedResults.delete(requirementId);
        if (outcome) counts.checkedCount += 1;
        if (outcome === "gap") counts.gapCount += 1;
      }
      Object.keys(totals).forEach((name) => (totals[name] += counts[name]));
      return { standard, chapter, ...counts };
    }),
  );
  return { ...totals, sections, formerItems: [...unmatchedResults.values()].map(createStoredItem) };
}
