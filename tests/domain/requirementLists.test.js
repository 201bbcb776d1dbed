import { searchSections } from "../../src/domain/requirementLists";

const REQUIREMENTS = [
  { id: "proved", code: "MOM.1", text: "Fridges are logged.", applicable: true },
  { id: "finding", code: "MOM.2", text: "Fridges are locked.", applicable: true },
  { id: "new", code: "MOM.3", text: "Stock is counted.", applicable: true },
  { id: "excluded", code: "MOM.4", text: "Blood fridges have alarms.", applicable: false },
];
const CONTEXT = {
  statusByRequirementId: new Map([
    ["proved", "compliant"],
    ["finding", "non_compliant"],
    ["new", "not_started"],
    ["excluded", "not_started"],
  ]),
  tasksByRequirementId: new Map([["proved", [{}]]]),
};

const searchRequirements = (query, filter) =>
  searchSections([{ requirements: REQUIREMENTS }], { query, filter }, CONTEXT);

test.each([
  ["", "any", ["proved", "finding", "new", "excluded"]],
  ["mom.3", "any", ["new"]],
  ["locked FRIDGE", "any", ["finding"]],
  ["", "not_started", ["new"]],
  ["", "no_task", ["finding", "new"]],
  ["", "not_applicable", ["excluded"]],
  ["fridge", "no_task", ["finding"]],
])("query=“%s” with filter=%s matches %j", (query, filter, expectedIds) => {
  expect(searchRequirements(query, filter).sections[0].matches.map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test("the counts follow the query, but not the filter", () => {
  expect(searchRequirements("fridge", "compliant").countByFilter).toEqual({
    any: 3,
    compliant: 1,
    non_compliant: 1,
    no_task: 1,
    not_applicable: 1,
  });
});
