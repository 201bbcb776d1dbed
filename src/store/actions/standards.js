export function createStandardActions({ services, writer }) {
  async function enqueueCreate(type, values) {
    const id = services.createId();
    await writer.enqueue(type, { ...values, id });
    return id;
  }

  /** Returns an action (id, values, original?). See enqueueUpdate for `original`. */
  const createUpdateAction = (type, collection) => async (id, values, original) =>
    writer.enqueueUpdate(type, { id }, values, original ?? writer.getRecord(collection, id));

  return {
    createStandard: ({ template, code, title, version, chapters = [] }) =>
      enqueueCreate("createStandard", {
        template,
        code,
        title,
        version,
        chapters: chapters.map((chapter) => ({ ...chapter, id: services.createId() })),
      }),
    updateStandard: createUpdateAction("updateStandard", "standards"),
    deleteStandard: (id) => writer.enqueue("deleteStandard", { id }),

    createChapter: (standardId, { code, title }) =>
      enqueueCreate("createChapter", { standardId, code, title }),
    updateChapter: createUpdateAction("updateChapter", "chapters"),
    deleteChapter: (id) => writer.enqueue("deleteChapter", { id }),

    createRequirement: (chapterId, { code, text }) =>
      enqueueCreate("createRequirement", { chapterId, code, text }),
    updateRequirement: createUpdateAction("updateRequirement", "requirements"),
    deleteRequirement: (id) => writer.enqueue("deleteRequirement", { id }),

    /** `chapters` are {id, code, title} and `requirements` are {id, chapterId, code, text}. */
    importRequirements: (standardId, { chapters, requirements }) =>
      writer.enqueue("importRequirements", { id: standardId, chapters, requirements }),
  };
}
