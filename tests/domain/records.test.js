import { createDraft, diffValues, EMPTY_RECORDS } from "../../src/domain/records";

test("a draft leaves its base unchanged", () => {
  createDraft(EMPTY_RECORDS).put("tasks", { id: "task" });

  expect(EMPTY_RECORDS.tasks.size).toBe(0);
});

test("a collection that a draft did not write keeps its identity", () => {
  const draft = createDraft(EMPTY_RECORDS);

  draft.update("standards", "missing", { title: "ISO" });
  draft.remove("standards", "missing");

  expect(draft.records.standards).toBe(EMPTY_RECORDS.standards);
});

test("a diff holds only the changed fields and their original values", () => {
  const original = { title: "Old", priority: "low", requirementIds: ["a"] };

  expect(
    diffValues(original, { title: "New", priority: undefined, requirementIds: ["a"] }),
  ).toEqual({
    changes: { title: "New" },
    baseValues: { title: "Old" },
  });
});
