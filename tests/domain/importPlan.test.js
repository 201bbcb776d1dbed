import { createImportBody, planImport } from "../../src/domain/importPlan";

const CHAPTERS = [
  { id: "care", code: "COP", title: "Care" },
  { id: "medication", code: "MOM", title: "Medication" },
];

function createPlan(pairs, { requirements = [], chosenChapterId } = {}) {
  const rows = pairs.map(([code, text], index) => ({ rowNumber: index + 1, code, text }));
  return planImport({ rows, chapters: CHAPTERS, requirements, chosenChapterId });
}

function createBody(pairs, options) {
  let idCount = 0;
  return createImportBody(createPlan(pairs, options), () => `new-${(idCount += 1)}`);
}

function createRequirement(values) {
  return { id: "existing", chapterId: "care", code: "COP.1", text: "Old", order: 0, ...values };
}

describe("a first import", () => {
  test("keeps the order of the rows", () => {
    const codes = ["1.2", "1.10", "COP.2.a", "COP.10.a"];
    const { requirements } = createBody(codes.map((code) => [code, "Text"]));
    expect(requirements.map(({ code }) => code)).toEqual(codes);
  });

  test("sends no chapter when every code has one", () => {
    expect(createBody([["MOM.1", "Text"]])).toEqual({
      chapters: [],
      requirements: [{ id: "new-1", chapterId: "medication", code: "MOM.1", text: "Text" }],
    });
  });

  test("creates one General chapter for all unmatched codes", () => {
    const { chapters, requirements } = createBody([
      ["1", "A"],
      ["2", "B"],
    ]);
    expect(chapters).toEqual([{ id: expect.any(String), code: "", title: "General" }]);
    expect(requirements.map(({ chapterId }) => chapterId)).toEqual([
      chapters[0].id,
      chapters[0].id,
    ]);
  });

  test("keeps a repeated code and reports its row", () => {
    expect(
      createPlan([
        ["COP.1", "A"],
        ["COP.1", "B"],
      ]),
    ).toMatchObject({
      counts: { create: 2 },
      warnings: [{ rowNumber: 2, type: "repeated_code", code: "COP.1" }],
    });
  });
});

describe("importing again", () => {
  test("updates the text under the same id, which keeps its links", () => {
    const body = createBody([["COP.1", "New"]], { requirements: [createRequirement()] });
    expect(body.requirements).toEqual([
      { id: "existing", chapterId: "care", code: "COP.1", text: "New" },
    ]);
  });

  test("sends nothing for an unchanged row", () => {
    const body = createBody([["COP.1", "Old"]], { requirements: [createRequirement()] });
    expect(body).toEqual({ chapters: [], requirements: [] });
  });

  test("matches the nth occurrence of a code by order, and adds further ones", () => {
    const requirements = [
      createRequirement({ id: "second", order: 5 }),
      createRequirement({ id: "first", order: 2 }),
    ];
    const body = createBody(
      [
        ["COP.1", "A"],
        ["COP.1", "B"],
        ["COP.1", "C"],
      ],
      { requirements },
    );
    expect(body.requirements.map(({ id }) => id)).toEqual(["first", "second", "new-1"]);
  });

  test("does not match 1.10 to 1.1", () => {
    const requirements = [createRequirement({ code: "1.1" })];
    expect(createPlan([["1.10", "New"]], { requirements }).entries[0].action).toBe("create");
  });

  test("leaves a moved requirement in its chapter", () => {
    const requirements = [createRequirement({ chapterId: "medication" })];
    const body = createBody([["COP.1", "New"]], { requirements });
    expect(body.requirements[0].chapterId).toBe("medication");
  });

  test("counts the rows of each action", () => {
    const requirements = [createRequirement(), createRequirement({ id: "other", code: "COP.2" })];
    const plan = createPlan(
      [
        ["COP.1", "Old"],
        ["COP.2", "New"],
        ["COP.3", "New"],
      ],
      { requirements },
    );
    expect(plan.counts).toEqual({ create: 1, update: 1, keep: 1 });
  });
});

describe("with a chosen chapter", () => {
  const requirements = [createRequirement()];

  test("updates a requirement of that chapter", () => {
    const plan = createPlan([["COP.1", "New"]], { requirements, chosenChapterId: "care" });
    expect(plan.entries[0]).toMatchObject({ action: "update", requirementId: "existing" });
  });

  test("reports the same code in another chapter and does not overwrite it", () => {
    const plan = createPlan([["COP.1", "New"]], { requirements, chosenChapterId: "medication" });
    expect(plan).toMatchObject({
      entries: [{ action: "create", chapter: { id: "medication" } }],
      warnings: [{ rowNumber: 1, type: "code_in_other_chapter" }],
    });
  });
});

describe("with a chapter named in each row", () => {
  function planRows(rows, chosenChapterId) {
    return planImport({
      rows: rows.map(([code, chapter], index) => ({
        rowNumber: index + 1,
        code,
        text: "T",
        chapter,
      })),
      chapters: CHAPTERS,
      requirements: [],
      chosenChapterId,
    });
  }

  test.each(["MOM", "medication", "MOM - Medicines", "Chapter 3 (MOM)", "Safe medication"])(
    "%s names an existing chapter",
    (label) => {
      expect(planRows([["MOM.1", label]]).entries[0].chapter.id).toBe("medication");
    },
  );

  test.each([
    ["2.1", "V2: Login", "V2", "Login"],
    ["4.1", "Clause 4 Context", "4", "Context"],
    ["4.1.1", "4.1. Issues", "4.1", "Issues"],
    ["a1.1", "a1 Pests", "a1", "Pests"],
    ["1.1", "5 moments of hygiene", "", "5 moments of hygiene"],
    ["1.1", "Waste - sharps", "", "Waste - sharps"],
    ["MOM.1", "Pharmacy", "", "Pharmacy"],
  ])("for code %s, %s is a new chapter", (requirementCode, label, code, title) => {
    expect(planRows([[requirementCode, label]]).entries[0].chapter).toEqual({ code, title });
  });

  test("names that differ in letter case make one chapter", () => {
    const plan = planRows([
      ["1", "Safety"],
      ["2", "Waste"],
      ["3", "SAFETY"],
    ]);
    let idCount = 0;
    const { chapters } = createImportBody(plan, () => (idCount += 1));
    expect(chapters.map(({ title }) => title)).toEqual(["Safety", "Waste"]);
  });

  test("a row without one is resolved by its code", () => {
    expect(planRows([["MOM.1", null]]).entries[0].chapter.id).toBe("medication");
  });

  test("a chosen chapter takes precedence", () => {
    expect(planRows([["MOM.1", "Safety"]], "care").entries[0].chapter.id).toBe("care");
  });
});
