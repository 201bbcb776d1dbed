import { countDaysBetween, getDateAtOffset, getMsUntilMidnight } from "../../src/domain/dates";
import { isOverdue } from "../../src/domain/tasks";

const KOLKATA_OFFSET_MINUTES = 330;
const LOS_ANGELES_OFFSET_MINUTES = -480;

test("a task due yesterday is overdue at 00:30 in Kolkata, while it is still yesterday in UTC", () => {
  const today = getDateAtOffset(Date.parse("2027-01-10T19:00:00Z"), KOLKATA_OFFSET_MINUTES);

  expect(isOverdue({ status: "open", dueDate: "2027-01-10" }, today)).toBe(true);
});

test("a task due today is not overdue in the evening in Los Angeles, after midnight in UTC", () => {
  const today = getDateAtOffset(Date.parse("2027-01-11T05:00:00Z"), LOS_ANGELES_OFFSET_MINUTES);

  expect(isOverdue({ status: "open", dueDate: "2027-01-10" }, today)).toBe(false);
});

test.each([
  ["2027-01-10T18:29:59Z", KOLKATA_OFFSET_MINUTES, 1000],
  ["2027-01-10T18:30:00Z", KOLKATA_OFFSET_MINUTES, 86_400_000],
  ["2027-01-10T07:00:00Z", LOS_ANGELES_OFFSET_MINUTES, 3_600_000],
])("from %s at offset %i, midnight is %i ms away", (instant, offsetMinutes, expected) => {
  expect(getMsUntilMidnight(Date.parse(instant), offsetMinutes)).toBe(expected);
});

test.each([
  ["2026-12-26", "2027-01-02", 7],
  ["2028-02-28", "2028-03-01", 2],
  ["2027-03-15", "2027-03-13", -2],
])("from %s to %s is %i days", (fromDate, toDate, expected) => {
  expect(countDaysBetween(fromDate, toDate)).toBe(expected);
});
