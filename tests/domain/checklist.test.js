import {
  buildClosedScope,
  buildLiveScope,
  deriveResultId,
  summariseChecklist,
} from "../../src/domain/checklist";

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const createRequirement = (id, chapterId, order, values) => ({
  id,
  chapterId,
  order,
  standardId: "audited",
  applicable: true,
  ...values,
});

const RECORDS = {
  standards: indexById([{ id: "audited" }, { id: "other" }]),
  chapters: indexById([
    { id: "second", standardId: "audited", order: 1 },
    { id: "first", standardId: "audited", order: 0 },
    { id: "empty", standardId: "audited", order: 2 },
    { id: "foreign", standardId: "other", order: 0 },
  ]),
  requirements: indexById([
    createRequirement("1.10", "first", 2),
    createRequirement("1.2", "first", 1),
    createRequirement("2.1", "second", 0),
    createRequirement("excluded", "empty", 3, { applicable: false }),
    createRequirement("outside", "foreign", 0, { standardId: "other" }),
  ]),
};

const listIds = (items) => items.map(({ requirementId }) => requirementId);
const summariseResults = (results) =>
  summariseChecklist(buildLiveScope(RECORDS, ["audited"]), results);

test("the result id is the one that the server derives", () => {
  expect(
    deriveResultId("5c7e797b-b6f7-47b1-86e6-3f2b39539cbd", "c7d10174-4e52-4581-8f55-876d2531e8d0"),
  ).toBe("9baf780f-f8a5-0230-09b3-b8461c62746d");
});

test("the scope has the applicable requirements of its standards, by chapter and in order", () => {
  const itemIds = summariseResults([]).sections.map(({ chapter }) => listIds(chapter.items));
  expect(itemIds).toEqual([["1.2", "1.10"], ["2.1"]]);
});

test("a note without a result does not count as checked", () => {
  const checklist = summariseResults([
    { requirementId: "1.2", result: "conforming" },
    { requirementId: "2.1", result: "gap" },
    { requirementId: "1.10", result: null, note: "Ask Priya" },
  ]);
  expect(checklist).toMatchObject({ requirementCount: 3, checkedCount: 2, gapCount: 1 });
});

test("a result whose requirement left the scope is listed but not counted", () => {
  const checklist = summariseResults([{ requirementId: "deleted", result: "gap" }]);
  expect([checklist.checkedCount, listIds(checklist.formerItems)]).toEqual([0, ["deleted"]]);
});

test("a closed audit's checklist needs only its own copies", () => {
  const closedScope = [{ id: "audited", chapters: [{ id: "first", requirementCount: 5 }] }];
  const results = [
    { requirementId: "b", requirementCode: "1.10", chapterId: "first", order: 2, result: "gap" },
    { requirementId: "a", requirementCode: "1.2", chapterId: "first", order: 1, result: "gap" },
  ];

  const checklist = summariseChecklist(buildClosedScope(closedScope, results), results);

  expect(checklist).toMatchObject({ requirementCount: 5, checkedCount: 2 });
  expect(checklist.sections[0].chapter.items.map(({ code }) => code)).toEqual(["1.2", "1.10"]);
});
