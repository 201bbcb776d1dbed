import { createTaskTitle } from "../../src/domain/taskBatches";
import { taskSchema } from "../../src/domain/validation";

test("a title is the code and the text on one line", () => {
  expect(createTaskTitle({ code: "1.10", text: "Keep\r\n\tthe  logs." })).toBe(
    "1.10: Keep the logs.",
  );
});

test.each([
  ["the shortest requirement", "1", "a"],
  ["the longest requirement", "C".repeat(64), "word ".repeat(2000)],
  ["a cut between surrogates", "1.1", "😀".repeat(100)],
  ["a cut within a surrogate pair", "1.10", "😀".repeat(100)],
])("the title of %s is valid", (_name, code, text) => {
  const title = createTaskTitle({ code, text });

  expect(taskSchema.shape.title.parse(title)).toBe(title);
  expect(title.isWellFormed()).toBe(true);
});

test.each([
  [117, "a"],
  [118, "…"],
])("a text of %i characters after the code “1” ends with “%s”", (length, expected) => {
  const title = createTaskTitle({ code: "1", text: "a".repeat(length) });

  expect([title.length, title.at(-1)]).toEqual([120, expected]);
});
