import { addBreakPoints, estimateMinWidth } from "../../src/components/wordWrap";

const COLUMN = { fontSize: 15, maxWidth: 150 };

test("adds break points at the punctuation of a word that is too wide", () => {
  expect(addBreakPoints("quality.lead@example.com", COLUMN).split("\u200b")).toEqual([
    "quality.",
    "lead@",
    "example.",
    "com",
  ]);
});

test("leaves words that fit unchanged", () => {
  expect(addBreakPoints("Sent to a@example.com", COLUMN)).toBe("Sent to a@example.com");
});

test("takes the minimum width from the longest word", () => {
  expect(estimateMinWidth("Anu Venkataraghavan", 15)).toBe(estimateMinWidth("Venkataraghavan", 15));
});

test("does not count combining marks in the minimum width", () => {
  expect(estimateMinWidth("कुमारी", 15)).toBe(estimateMinWidth("कमर", 15));
});
