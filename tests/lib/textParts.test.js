import { joinIntoParts } from "../../src/lib/textParts";

test("fills a part up to maxLength, line breaks included", () => {
  expect(joinIntoParts(["ab", "cd", "e"], 5)).toEqual(["ab\ncd", "e"]);
});

test("keeps a line longer than maxLength whole", () => {
  expect(joinIntoParts(["a", "too long", "b"], 3)).toEqual(["a", "too long", "b"]);
});
