import { describeChanges } from "./describeChanges";
import { createRecordGuard } from "./guards";
import { getNextOrder, listRequirementIds, removeRequirements } from "./requirements";

/** Adds those of `chapters` that do not exist yet to the end of the standard. */
export function appendChapters(draft, standardId, chapters) {
  const firstOrder = getNextOrder(draft.records.chapters, standardId);
  chapters
    .filter(({ id }) => !draft.records.chapters.has(id))
    .forEach(({ id, code, title }, index) =>
      draft.put("chapters", { id, standardId, code, title, order: firstOrder + index }),
    );
}

function getChapterMetadata(records, { id }) {
  const { title, standardId } = records.chapters.get(id);
  return { subjectName: title, scopeIds: [standardId], usedIds: [id] };
}

export const chapterMutations = {
  createChapter: {
    getError: createRecordGuard("edit_standards", "standards", "standardId"),
    getMetadata: (records, { id, standardId, title }) => ({
      subjectName: title,
      scopeIds: [standardId],
      createdIds: [id],
    }),
    apply(draft, { standardId, ...chapter }) {
      if (draft.records.standards.has(standardId)) appendChapters(draft, standardId, [chapter]);
    },
    send: (api, { standardId, ...body }, options) => api.chapters.create(standardId, body, options),
    describe: ({ code }) => ({ action: "Add chapter", details: [code] }),
  },

  updateChapter: {
    getError: createRecordGuard("edit_standards", "chapters"),
    getMetadata: getChapterMetadata,
    apply: (draft, { id, changes }) => draft.update("chapters", id, changes),
    send: (api, { id, changes, baseValues }, options) =>
      api.chapters.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit chapter", details: describeChanges(changes) }),
  },

  deleteChapter: {
    isDeletion: true,
    getError: createRecordGuard("edit_standards", "chapters"),
    getMetadata: (records, { id }) => ({
      ...getChapterMetadata(records, { id }),
      deletedIds: listRequirementIds(records, ({ chapterId }) => chapterId === id),
    }),
    apply(draft, { id }) {
      removeRequirements(draft, ({ chapterId }) => chapterId === id);
      draft.remove("chapters", id);
    },
    send: (api, { id }, options) => api.chapters.delete(id, options),
    describe: () => ({ action: "Delete chapter" }),
  },
};
