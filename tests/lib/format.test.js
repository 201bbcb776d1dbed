import { execFileSync } from "node:child_process";

import * as format from "../../src/lib/format";

const TODAY = "2027-01-10";

/** Jest copies `process.env`, so another time zone needs another process. */
function formatInTimeZone(timeZone, date) {
  const script = `
    require("@babel/register");
    const { formatDate, formatLongDate } = require("./src/lib/format");
    console.log(JSON.stringify([formatDate("${date}", "${TODAY}"), formatLongDate("${date}")]));`;
  const env = { ...process.env, TZ: timeZone };
  return JSON.parse(execFileSync(process.execPath, ["--eval", script], { env }));
}

test.each(["America/Los_Angeles", "Pacific/Auckland"])("a due date is the same in %s", (zone) => {
  expect(formatInTimeZone(zone, "2027-01-14")).toEqual(["14 Jan", "Thu 14 Jan 2027"]);
});

test.each([
  ["2027-01-08", "2 days overdue"],
  ["2027-01-09", "1 day overdue"],
  ["2027-01-10", "Due today"],
  ["2027-01-11", "Due tomorrow"],
  ["2027-01-14", "Due Thu 14 Jan"],
  ["2027-01-28", "Due 28 Jan"],
  ["2028-01-28", "Due 28 Jan 2028"],
])("the due date %s reads %s", (dueDate, expected) => {
  expect(format.formatDueDate(dueDate, TODAY)).toBe(expected);
});

test("the last sync shows only its time on the same day", () => {
  const instant = new Date(2027, 0, 10, 9, 42).toISOString();

  expect(format.formatLastSynced(instant, new Date(2027, 0, 10, 23))).toBe("Last synced 09:42");
});

test("the last sync shows its date on a later day", () => {
  const instant = new Date(2027, 0, 10, 9, 42).toISOString();

  expect(format.formatLastSynced(instant, new Date(2027, 0, 11))).toMatch(/10 Jan.*, 09:42$/);
});

test.each([
  [null, "—"],
  [0, "0%"],
])("the percentage %s reads %s", (percent, expected) => {
  expect(format.formatPercent(percent)).toBe(expected);
});

test.each([
  [1, "1 KB"],
  [1_572_864, "1.5 MB"],
  [26_214_400, "25 MB"],
  [2_415_919_104, "2.25 GB"],
])("%i bytes read %s", (sizeBytes, expected) => {
  expect(format.formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ["asha k rao", "AR"],
  ["𠮷田", "𠮷"],
  ["", ""],
])("the initials of “%s” are “%s”", (displayName, expected) => {
  expect(format.getInitials(displayName)).toBe(expected);
});

test.each([
  ["2027-01-07", "2027-01-07", "7 Jan"],
  ["2027-01-07", "2027-01-11", "7–11 Jan"],
  ["2026-12-30", "2027-01-02", "30 Dec 2026 – 2 Jan"],
])("%s to %s reads %s", (startDate, endDate, expected) => {
  expect(format.formatDateRange(startDate, endDate, TODAY)).toBe(expected);
});
