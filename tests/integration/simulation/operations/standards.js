import { randomUUID } from "node:crypto";

import { filterRecords } from "../../../../src/domain/records";

const isInStandard = (standardId) => (record) => record.standardId === standardId;

export const standardOperations = [
  {
    weight: 1,
    run: ({ actions, createText }) => actions.updateOrganisation({ name: createText() }),
  },
  {
    weight: 2,
    run: ({ actions, createText }) =>
      actions.createStandard({
        template: "custom",
        code: "QMS",
        title: createText(),
        version: "",
        chapters: [{ code: "1", title: createText() }],
      }),
  },
  {
    weight: 2,
    collection: "standards",
    run: ({ actions, createText }, { id }) => actions.updateStandard(id, { title: createText() }),
  },
  { weight: 1, collection: "standards", run: ({ actions }, { id }) => actions.deleteStandard(id) },
  {
    weight: 2,
    collection: "standards",
    run({ actions, records, createText }, { id }) {
      const chapter = { id: randomUUID(), code: "2", title: createText() };
      const existing = filterRecords(records.requirements, isInStandard(id)).slice(0, 1);
      const added = { id: randomUUID(), chapterId: chapter.id, code: "2.1" };
      const requirements = [...existing, added].map((row) => ({
        id: row.id,
        chapterId: row.chapterId,
        code: row.code,
        text: createText(),
      }));
      return actions.importRequirements(id, { chapters: [chapter], requirements });
    },
  },
  {
    weight: 1,
    collection: "standards",
    run: ({ actions, createText }, { id }) =>
      actions.createChapter(id, { code: "3", title: createText() }),
  },
  {
    weight: 1,
    collection: "chapters",
    run: ({ actions, createText }, { id }) => actions.updateChapter(id, { title: createText() }),
  },
  { weight: 1, collection: "chapters", run: ({ actions }, { id }) => actions.deleteChapter(id) },
  {
    weight: 3,
    collection: "chapters",
    run: ({ actions, createText }, { id }) =>
      actions.createRequirement(id, { code: "1.1", text: createText() }),
  },
  {
    weight: 4,
    collection: "requirements",
    run({ actions, records, random, createText }, { id, standardId }) {
      const chapter = random.pick(filterRecords(records.chapters, isInStandard(standardId)));
      const values = random.pick([
        { text: createText() },
        { applicable: false, notApplicableReason: createText() },
        { applicable: true },
        { chapterId: chapter?.id },
      ]);
      return actions.updateRequirement(id, values);
    },
  },
  {
    weight: 1,
    collection: "requirements",
    run: ({ actions }, { id }) => actions.deleteRequirement(id),
  },
];
