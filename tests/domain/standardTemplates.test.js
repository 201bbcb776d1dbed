import { getOutlines } from "../../src/domain/standardTemplates";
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
