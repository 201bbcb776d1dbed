import { screen } from "@testing-library/react-native";

import { chooseMenuItem, enterText, pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { createEvidenceFile, seedStandard, seedTask, seedTeam } from "../../support/seed";
import { getServerRecords, markNotApplicable, openStandard, queryButton } from "./helpers";

let team;
let requirement;

beforeEach(async () => {
  team = await seedTeam();
  [requirement] = (await seedStandard(team)).requirements;
});

const seedLinkedTask = (options) =>
  seedTask(team, { requirementIds: [requirement.id], ...options });

async function openRequirement(role) {
  await openStandard(team, role);
  await pressButton(/Pipettes/);
}

test.each([
  [{ status: "accepted" }, "Compliant", /^Its task is accepted/],
  [{ status: "submitted" }, "In progress", /^1 task is awaiting review/],
  [{ status: "open" }, "In progress", /^1 task is still to do/],
  [{ status: "rejected" }, "Non-compliant", /^1 task is rejected/],
  [{ dueInDays: -1 }, "Non-compliant", /^1 task is overdue/],
])("the task %j gives the status %s and its reason", async (options, status, reason) => {
  await seedLinkedTask(options);
  await openRequirement();
  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test("lists only the tasks that are linked to it", async () => {
  await seedLinkedTask({ title: "Linked task" });
  await seedTask(team, { title: "Other task" });
  await openRequirement();
  expect(queryButton(/Linked task/)).toBeOnTheScreen();
  expect(queryButton(/Other task/)).not.toBeOnTheScreen();
});

test("Add task opens the form with the requirement linked", async () => {
  await openRequirement();
  await pressButton("Add task");
  expect(queryButton("Requirements: 1.1")).toBeOnTheScreen();
});

test.each(["auditor", "member"])("has no editing actions for %s", async (role) => {
  await openRequirement(role);
  expect(screen.getByText("No task is linked to this requirement yet.")).toBeOnTheScreen();
  expect(queryButton(/Add task|More options/)).not.toBeOnTheScreen();
});

test.each([
  ["auditor", ["Own.pdf", "Colleague.pdf"]],
  ["member", ["Own.pdf"]],
])("%s sees the evidence %j", async (role, expectedNames) => {
  await seedLinkedTask({ dueInDays: 1, files: [createEvidenceFile("Own.pdf")] });
  await seedLinkedTask({ assignee: team.consultant, files: [createEvidenceFile("Colleague.pdf")] });
  await openRequirement(role);
  expect(screen.getAllByText(/\.pdf$/).map(({ props }) => props.children)).toEqual(expectedNames);
});

describe("not applicable", () => {
  test("requires a reason", async () => {
    await openRequirement();
    await chooseMenuItem("More options", "Mark not applicable");
    await pressButton("Save");
    expect(screen.getByText("Say why it doesn't apply.")).toBeOnTheScreen();
  });

  test("removes the requirement from the standard's count and shows the reason", async () => {
    await openRequirement();
    await chooseMenuItem("More options", "Mark not applicable");
    await enterText("Why doesn't it apply?", "We use none.");
    await pressButton("Save");
    await pressButton("Back");
    expect(queryButton("1 Equipment, 0 of 3 compliant")).toBeOnTheScreen();
    expect(queryButton(/Pipettes/)).toHaveTextContent(/Not applicable.*We use none\./);
  });

  test("has an editable reason", async () => {
    await markNotApplicable(team, requirement);
    await openRequirement();
    await chooseMenuItem("More options", "Edit reason");
    await enterText("Why doesn't it apply?", "Outsourced.");
    await pressButton("Save");
    expect(screen.getByText("Outsourced.")).toBeOnTheScreen();
  });

  test("can be reverted", async () => {
    await markNotApplicable(team, requirement);
    await openRequirement();
    await chooseMenuItem("More options", "Mark applicable");
    expect(screen.getByText("Not started")).toBeOnTheScreen();
  });
});

test("editing shows the new text", async () => {
  await openRequirement();
  await chooseMenuItem("More options", "Edit requirement");
  await enterText("Text", "पिपेट का अंशांकन हर वर्ष होता है।");
  await pressButton("Save changes");
  expect(screen.getByText("पिपेट का अंशांकन हर वर्ष होता है।")).toBeOnTheScreen();
});

test("deleting returns to the standard and unlinks the task", async () => {
  await seedLinkedTask();
  await openRequirement();
  await chooseMenuItem("More options", "Delete requirement");
  await pressButton("Delete");
  expect(queryButton("1 Equipment, 0 of 3 compliant")).toBeOnTheScreen();
  expect(getServerRecords(team, "tasks")).toMatchObject([{ requirementIds: [] }]);
});

test("says so when someone else deletes its chapter", async () => {
  await openRequirement();
  await applyChange(() => team.consultant.request("DELETE", `/chapters/${requirement.chapterId}`));
  expect(screen.getByText("This requirement was deleted")).toBeOnTheScreen();
});

test("keeps the text being edited when someone else deletes the requirement", async () => {
  await openRequirement();
  await chooseMenuItem("More options", "Edit requirement");
  await enterText("Text", "Pipettes are calibrated monthly.");
  await applyChange(() => team.consultant.request("DELETE", `/requirements/${requirement.id}`));
  expect(screen.getByText("This requirement was deleted")).toBeOnTheScreen();
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("Pipettes are calibrated monthly.");
});
