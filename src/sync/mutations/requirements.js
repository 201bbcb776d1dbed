import { filterRecords } from "../../domain/records";
import { getIds } from "../../lib/arrays";
import { describeChanges } from "./describeChanges";
import { createRecordGuard, getNotFoundError } from "./guards";

export const listRequirementIds = (records, predicate) =>
  getIds(filterRecords(records.requirements, predicate));

/** Returns the `order` that the server gives to the next chapter or requirement of a standard. */
export function getNextOrder(recordsById, standardId) {
  let nextOrder = 0;
  for (const record of recordsById.values()) {
    if (record.standardId === standardId) nextOrder = Math.max(nextOrder, record.order + 1);
  }
  return nextOrder;
}

/** Adds those of `rows` that do not exist yet, and whose chapter does, to the end of the standard. */
export function appendRequirements(draft, standardId, rows) {
  const { chapters, requirements } = draft.records;
  const firstOrder = getNextOrder(requirements, standardId);
  rows
    .filter(({ id, chapterId }) => !requirements.has(id) && chapters.has(chapterId))
    .forEach(({ id, chapterId, code, text }, index) =>
      draft.put("requirements", {
        id,
        standardId,
        chapterId,
        code,
        text,
        applicable: true,
        notApplicableReason: null,
        order: firstOrder + index,
      }),
    );
}

/** Removes the matching requirements and unlinks their tasks. */
export function removeRequirements(draft, predicate) {
  const removedIds = new Set(draft.removeWhere("requirements", predicate));
  const linkedTasks = filterRecords(draft.records.tasks, ({ requirementIds }) =>
    requirementIds.some((id) => removedIds.has(id)),
  );
  for (const task of linkedTasks) {
    const requirementIds = task.requirementIds.filter((id) => !removedIds.has(id));
    draft.update("tasks", task.id, { requirementIds });
  }
}

const getRequirementError = createRecordGuard("edit_standards", "requirements");

function getRequirementMetadata(records, { id, changes }) {
  const { code, standardId } = records.requirements.get(id);
  const usedIds = changes?.chapterId ? [id, changes.chapterId] : [id];
  return { subjectName: code, scopeIds: [standardId], usedIds };
}

function getRequirementChangeError(records, { id, changes }) {
  const { chapterId, applicable, notApplicableReason } = {
    ...records.requirements.get(id),
    ...changes,
  };
  if (!applicable && !notApplicableReason) return "reason_required";
  return getNotFoundError(records.chapters, [chapterId]);
}

export const requirementMutations = {
  createRequirement: {
    getError: createRecordGuard("edit_standards", "chapters", "chapterId"),
    getMetadata: (records, { id, chapterId, code }) => ({
      subjectName: code,
      scopeIds: [records.chapters.get(chapterId).standardId],
      createdIds: [id],
      usedIds: [chapterId],
    }),
    apply(draft, payload) {
      const chapter = draft.records.chapters.get(payload.chapterId);
      if (chapter) appendRequirements(draft, chapter.standardId, [payload]);
    },
    send: (api, { chapterId, ...body }, options) =>
      api.requirements.create(chapterId, body, options),
    describe: ({ text }) => ({ action: "Add requirement", details: [text] }),
  },

  updateRequirement: {
    getError: (records, payload, context) =>
      getRequirementError(records, payload, context) ?? getRequirementChangeError(records, payload),
    getMetadata: getRequirementMetadata,
    apply(draft, { id, changes }) {
      if (changes.chapterId && !draft.records.chapters.has(changes.chapterId)) return;
      draft.update("requirements", id, changes);
      if (changes.applicable) draft.update("requirements", id, { notApplicableReason: null });
    },
    send: (api, { id, changes, baseValues }, options) =>
      api.requirements.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit requirement", details: describeChanges(changes) }),
  },

  deleteRequirement: {
    isDeletion: true,
    getError: getRequirementError,
    getMetadata: (records, { id }) => ({
      ...getRequirementMetadata(records, { id }),
      deletedIds: [id],
    }),
    apply: (draft, { id }) => removeRequirements(draft, (requirement) => requirement.id === id),
    send: (api, { id }, options) => api.requirements.delete(id, options),
    describe: () => ({ action: "Delete requirement" }),
  },
};
