import { joinInstant, splitInstant } from "../../src/domain/instants";
import {
  findNextTraining,
  getEffectiveness,
  getFeedbackError,
  getPresenceByUserId,
  summariseRatings,
} from "../../src/domain/training";
import { effectivenessSchema, trainingSessionSchema } from "../../src/domain/trainingValidation";

test.each([
  [40, 75, 35],
  [70, 64, -6],
  [0, 0, 0],
  [40, null, null],
  [null, 75, null],
])("pre-test %s and post-test %s give effectiveness %s", (preTestPct, postTestPct, expected) => {
  expect(getEffectiveness({ preTestPct, postTestPct })).toBe(expected);
});

test.each([
  ["08:00", "morning"],
  ["09:44", "morning"],
  ["09:45", "afternoon"],
  ["14:45", undefined],
])("at %s the next training is %s", (time, expected) => {
  const sessions = [
    { id: "morning", date: "2027-01-08T09:00:00Z", durationMin: 45 },
    { id: "afternoon", date: "2027-01-08T14:00:00Z", durationMin: 45 },
  ];
  expect(findNextTraining(sessions, Date.parse(`2027-01-08T${time}Z`))?.id).toBe(expected);
});

test.each([
  ["an unmarked invitee is listed", { isInvited: true, status: "active" }, null],
  ["a marked guest is listed", { status: "active", present: true }, true],
  ["a guest whose mark was removed is not", { status: "active", present: null }, undefined],
  ["a removed, unmarked invitee is not", { isInvited: true, status: "removed" }, undefined],
  ["a removed person keeps their mark", { status: "removed", present: false }, false],
])("on the attendance list, %s", (name, { isInvited, status, present }, expected) => {
  const presenceByUserId = getPresenceByUserId(
    { invitedIds: isInvited ? ["user"] : [] },
    present === undefined ? [] : [{ userId: "user", present }],
    new Map([["user", { status }]]),
  );
  expect(presenceByUserId.get("user")).toBe(expected);
});

test.each([
  [true, false, null],
  [true, true, "feedback_already_given"],
  [false, false, "not_present"],
  [null, false, "not_present"],
])("feedback with present=%s and hasFeedback=%s gets %s", (present, hasFeedback, expected) => {
  expect(getFeedbackError({ present, hasFeedback })).toBe(expected);
});

test("only the ratings of people marked present count", () => {
  const feedback = [5, 4, 1, 1].map((rating, userId) => ({ userId, rating }));
  const presenceByUserId = new Map([true, true, false, null].entries());
  expect(summariseRatings(feedback, presenceByUserId)).toEqual({
    ratingCount: 2,
    averageRating: 4.5,
  });
});

test.each([
  ["0", 0],
  [" 100 ", 100],
  ["", null],
  [" ", null],
])("the score text “%s” is %s", (text, expected) => {
  expect(effectivenessSchema.shape.preTestPct.parse(text)).toBe(expected);
});

test.each(["101", "-1", "40.5", "4e1", "forty", "9".repeat(400)])(
  "the invalid score text %# is refused with the range",
  (text) => {
    const { error } = effectivenessSchema.shape.preTestPct.safeParse(text);
    expect(error.issues[0].message).toBe("Enter a whole number from 0 to 100.");
  },
);

test.each(["", "0", "1441"])("the duration “%s” is refused", (text) => {
  expect(trainingSessionSchema.shape.durationMin.safeParse(text).success).toBe(false);
});

test("an instant is split and joined into the server's format", () => {
  expect(joinInstant(splitInstant("2027-01-08T23:30:00Z"))).toBe("2027-01-08T23:30:00Z");
});
