import { createRowChapterResolver } from "./chapters";
import { groupByKeys } from "./records";

const groupByCode = (requirements) => groupByKeys(requirements, ({ code }) => [code]);

const LAYOUT_ROW_TYPES = ["title", "heading", "table_header", "table_divider", "outside_table"];

/** True for a source's problem that is a title, a heading or the like, and not a faulty requirement. */
export const isLayoutRow = ({ type }) => LAYOUT_ROW_TYPES.includes(type);

function getAction(row, existingRequirement) {
  if (!existingRequirement) return "create";
  return existingRequirement.text === row.text ? "keep" : "update";
}

/**
 * Decides what importing `rows` (`{rowNumber, code, text, chapter?}`) does to a standard that has
 * `chapters` and `requirements`. The nth row with a code matches the nth requirement with that code.
 * With a `chosenChapterId` only that chapter's requirements match, because checklists that restart
 * their numbering in each chapter would otherwise overwrite one another.
 *
 * Returns `entries` (each row with its `action`, `chapter`, `requirementId` and `previousText`),
 * `warnings` about rows that are imported regardless, a count per action, and the
 * `unlistedRequirements` that could have matched but did not.
 */
export function planImport({ rows, chapters, requirements, chosenChapterId }) {
  const chaptersById = new Map(chapters.map((chapter) => [chapter.id, chapter]));
  const resolveChapter = createRowChapterResolver(chapters, chosenChapterId);
  const isInScope = ({ chapterId }) =>
    !chaptersById.has(chosenChapterId) || chapterId === chosenChapterId;
  const candidates = requirements
    .filter(isInScope)
    .sort((first, second) => first.order - second.order);
  const candidatesByCode = groupByCode(candidates);
  const outOfScopeByCode = groupByCode(requirements.filter((record) => !isInScope(record)));

  const occurrenceCountByCode = new Map();
  const counts = { create: 0, update: 0, keep: 0 };
  const entries = [];
  const warnings = [];
  for (const row of rows) {
    const { rowNumber, code, text } = row;
    const occurrenceIndex = occurrenceCountByCode.get(code) ?? 0;
    occurrenceCountByCode.set(code, occurrenceIndex + 1);
    const match = candidatesByCode.get(code)?.[occurrenceIndex];
    const action = getAction(row, match);
    const chapter = match ? chaptersById.get(match.chapterId) : resolveChapter(row);

    counts[action] += 1;
    entries.push({
      rowNumber,
      code,
      text,
      action,
      chapter,
      requirementId: match?.id ?? null,
      previousText: match?.text,
    });
    if (occurrenceIndex > 0) {
      warnings.push({ rowNumber, type: "repeated_code", code });
    } else if (!match && outOfScopeByCode.has(code)) {
      warnings.push({ rowNumber, type: "code_in_other_chapter", code });
    }
  }
  const matchedIds = new Set(entries.map(({ requirementId }) => requirementId));
  const unlistedRequirements = candidates.filter(({ id }) => !matchedIds.has(id));
  return { entries, warnings, counts, unlistedRequirements };
}

/** Returns the `{chapters, requirements}` to send for `plan`: the new and the changed records. */
export function createImportBody(plan, createId) {
  const newIdByChapter = new Map();

  function getChapterId(chapter) {
    if (chapter.id) return chapter.id;
    if (!newIdByChapter.has(chapter)) newIdByChapter.set(chapter, createId());
    return newIdByChapter.get(chapter);
  }

  const requirements = plan.entries
    .filter(({ action }) => action !== "keep")
    .map(({ requirementId, chapter, code, text }) => ({
      id: requirementId ?? createId(),
      chapterId: getChapterId(chapter),
      code,
      text,
    }));
  const chapters = Array.from(newIdByChapter, ([{ code, title }, id]) => ({ id, code, title }));
  return { chapters, requirements };
}
