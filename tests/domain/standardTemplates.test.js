import { MAX_TITLE_LENGTH } from "../../src/domain/limits";
import {
  findStarter,
  getOutlines,
  getStarterRequirements,
  getStarterTitle,
} from "../../src/domain/standardTemplates";
import { chapterSchema, standardSchema } from "../../src/domain/validation";

describe.each(["NABH", "ISO", "CAP", "NAAC"])("template %s", (template) => {
  const outlines = getOutlines(template);

  test("has an outline", () => {
    expect(outlines).not.toHaveLength(0);
  });

  test("has only values that the forms accept", () => {
    const schema = standardSchema.extend({ chapters: chapterSchema.array().min(1) }).array();
    expect(schema.safeParse(outlines).error).toBeUndefined();
  });
});

test("a custom standard has no outline", () => {
  expect(getOutlines("custom")).toEqual([]);
});

describe.each([
  ["ISO", "ISO 9001", { 4: 4, 5: 3, 6: 3, 7: 5, 8: 7, 9: 3, 10: 3 }],
  ["ISO", "ISO 15189", { 4: 3, 5: 6, 6: 8, 7: 8, 8: 9 }],
  ["NAAC", "NAAC", { 1: 4, 2: 7, 3: 5, 4: 4, 5: 4, 6: 5, 7: 3 }],
])("the starter checklist of %s %s", (template, code, countByChapterCode) => {
  const outline = getOutlines(template).find((candidate) => candidate.code === code);
  const requirements = getStarterRequirements(outline);

  test("numbers the entries of each chapter of its outline from 1", () => {
    const expectedCodes = outline.chapters.flatMap((chapter) =>
      Array.from(
        { length: countByChapterCode[chapter.code] },
        (_, index) => `${chapter.code}.${index + 1}`,
      ),
    );
    expect(requirements.map((requirement) => requirement.code)).toEqual(expectedCodes);
  });

  test("has one sentence for each entry", () => {
    expect(requirements.filter(({ text }) => !/^Show [^.]+\.$/.test(text))).toEqual([]);
  });
});

describe("findStarter", () => {
  const STANDARD = { template: "ISO", code: "ISO 9001", title: "Quality management systems" };

  test.each([{ code: "QMS" }, { title: "Our manual" }])("matches a standard with %j", (changes) => {
    expect(findStarter({ ...STANDARD, ...changes }, []).outline.code).toBe("ISO 9001");
  });

  test.each([{ template: "custom" }, { code: "ISO 14001" }])("is null with %j", (changes) => {
    expect(findStarter({ ...STANDARD, ...changes }, [])).toBeNull();
  });

  test("omits the codes that the standard has", () => {
    expect(findStarter(STANDARD, [{ code: "4.1" }]).missingRequirements[0].code).toBe("4.2");
  });

  test("is null once the standard has as many requirements as the checklist", () => {
    expect(findStarter(STANDARD, Array(28).fill({ code: "4.1.1" }))).toBeNull();
  });
});

describe("getStarterTitle", () => {
  test("adds its prefix once", () => {
    expect(getStarterTitle(getStarterTitle("Manual"))).toBe("Starter checklist: Manual");
  });

  test("keeps a title that the prefix would make too long", () => {
    const title = "x".repeat(MAX_TITLE_LENGTH);
    expect(getStarterTitle(title)).toBe(title);
  });
});
