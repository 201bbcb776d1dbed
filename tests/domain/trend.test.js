import { addDaysToDate } from "../../src/domain/dates";
import { computeTrend } from "../../src/domain/trend";

const TODAY = "2027-03-10";

const createSnapshot = (daysAgo, compliantCount, applicableCount = 100) => ({
  date: addDaysToDate(TODAY, -daysAgo),
  compliantCount,
  applicableCount,
});

test.each([
  ["no snapshot", [], 40],
  ["only today's snapshot", [createSnapshot(0, 10)], 40],
  ["only snapshots with nothing applicable", [createSnapshot(3, 0, 0)], 40],
  ["only snapshots older than 30 days", [createSnapshot(31, 10)], 40],
  ["nothing applicable today", [createSnapshot(2, 10), createSnapshot(1, 20)], null],
])("there is no trend with %s", (name, snapshots, livePercent) => {
  expect(computeTrend(snapshots, livePercent, TODAY)).toBeNull();
});

test("points run from the oldest snapshot to the live figure, which replaces today's", () => {
  const snapshots = [createSnapshot(1, 30), createSnapshot(0, 35), createSnapshot(5, 20)];
  expect(computeTrend(snapshots, 40, TODAY).points).toEqual([
    { daysAgo: 5, percent: 20 },
    { daysAgo: 1, percent: 30 },
    { daysAgo: 0, percent: 40 },
  ]);
});

test("the change is measured from 30 days ago", () => {
  const snapshots = [createSnapshot(31, 10), createSnapshot(30, 59), createSnapshot(12, 70)];
  expect(computeTrend(snapshots, 68, TODAY)).toMatchObject({ change: 9, dayCount: 30 });
});

test("a shorter history gives its own period", () => {
  expect(computeTrend([createSnapshot(4, 50)], 47, TODAY)).toMatchObject({
    change: -3,
    dayCount: 4,
  });
});

test("a snapshot is rounded down like the dashboard's figure", () => {
  expect(computeTrend([createSnapshot(1, 199, 200)], 100, TODAY).change).toBe(1);
});

test("a snapshot dated after today, as a change of time zone can leave, is ignored", () => {
  expect(
    computeTrend([createSnapshot(-1, 90), createSnapshot(1, 10)], 20, TODAY).points,
  ).toHaveLength(2);
});
