import { GENERAL_CHAPTER, createChapterResolver } from "../../src/domain/chapters";

const CHAPTERS = ["", "4", "10", "A", "A.5", "MOM", "7.", "क"].map((code) => ({
  id: `chapter-${code}`,
  code,
  title: `Chapter ${code}`,
}));

test.each([
  ["MOM.3.a", "MOM"],
  ["mom.3.a", "MOM"],
  ["MOM3", "MOM"],
  ["MOM", "MOM"],
  ["4.1", "4"],
  ["4a", "4"],
  ["10.2", "10"],
  ["A1.1", "A"],
  ["A.5.1", "A.5"],
  ["A.50", "A"],
  ["7.1", "7."],
  ["क.१", "क"],
])("code %s resolves to its longest prefix, %s", (code, expectedCode) => {
  expect(createChapterResolver(CHAPTERS)(code).code).toBe(expectedCode);
});

test.each(["40.1", "MOMENT.1", "1.4", "का.१", "(1)"])("code %s resolves to General", (code) => {
  expect(createChapterResolver(CHAPTERS)(code)).toBe(GENERAL_CHAPTER);
});

test("the chosen chapter takes precedence over the prefix", () => {
  expect(createChapterResolver(CHAPTERS, "chapter-4")("MOM.1").code).toBe("4");
});

test("an existing General chapter is reused", () => {
  const general = { id: "general", code: "", title: "general" };
  expect(createChapterResolver([...CHAPTERS, general])("Z.1")).toBe(general);
});
