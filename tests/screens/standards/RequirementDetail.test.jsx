import { screen } from "@testing-library/react-native";

import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { createEvidenceFile, seedStandard, seedTask, seedTeam } from "../../support/seed";
import {
  getServerRecords,
  markNotApplicable,
  openStandard,
  queryButton,
} from "../../support/standardScreens";
import { getTexts } from "../../support/taskScreens";

let team;
let requirement;

beforeEach(async () => {
  team = await seedTeam();
  [requirement] = (await seedStandard(team)).requirements;
});

const seedLinkedTask = (options) =>
  seedTask(team, { requirementIds: [requirement.id], ...options });

async function openRequirement(role) {
  const app = await openStandard(team, role);
  await pressButton(/Pipettes/);
  return app;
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
  ["auditor", ["Colleague.pdf", "Own.pdf"]],
  ["member", ["Own.pdf"]],
])("%s sees the evidence %j", async (role, expectedNames) => {
  await seedLinkedTask({ dueInDays: 1, files: [createEvidenceFile("Own.pdf")] });
  await seedLinkedTask({ assignee: team.consultant, files: [createEvidenceFile("Colleague.pdf")] });
  await openRequirement(role);
  expect(getTexts(/\.pdf$/)).toEqual(expectedNames);
});

test("separates accepted evidence from that of a rejected task", async () => {
  await seedLinkedTask({ status: "accepted", files: [createEvidenceFile("Valid.pdf")] });
  await seedLinkedTask({ status: "rejected", files: [createEvidenceFile("Expired.pdf")] });
  await openRequirement();
  expect(getTexts(/^Evidence|\.pdf$/)).toEqual([
    "Evidence, not accepted yet",
    "Expired.pdf",
    "Evidence, accepted",
    "Valid.pdf",
  ]);
});

describe("with four accepted tasks and a later open one", () => {
  beforeEach(async () => {
    for (const dueInDays of [1, 2, 3, 4]) {
      await seedLinkedTask({ status: "accepted", title: `Day ${dueInDays}`, dueInDays });
    }
    await seedLinkedTask({ title: "Day 5", dueInDays: 5 });
    await openRequirement();
  });

  test("lists the open task, then the three latest accepted ones", () => {
    expect(getTexts(/^Day \d$/)).toEqual(["Day 5", "Day 4", "Day 3", "Day 2"]);
  });

  test("lists the others on request", async () => {
    await pressButton("Show all 5");
    expect(queryButton(/Day 1/)).toBeOnTheScreen();
  });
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
    await pressButton("Edit reason");
    await enterText("Why doesn't it apply?", "Outsourced.");
    await pressButton("Save");
    expect(screen.getByText("Outsourced.")).toBeOnTheScreen();
  });

  test("keeps the typed reason when another user deletes the requirement", async () => {
    await openRequirement();
    await chooseMenuItem("More options", "Mark not applicable");
    await enterText("Why doesn't it apply?", "Outsourced.");
    await applyChange(() => team.consultant.request("DELETE", `/requirements/${requirement.id}`));
    expect(screen.getByLabelText("Why doesn't it apply?")).toHaveDisplayValue("Outsourced.");
  });

  test("can be reverted", async () => {
    await markNotApplicable(team, requirement);
    await openRequirement();
    await pressButton("Mark applicable");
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

test("restores an unsaved edit after a restart", async () => {
  const { restart } = await openRequirement();
  await chooseMenuItem("More options", "Edit requirement");
  await enterText("Text", "Pipettes are calibrated monthly.");

  await restart();
  await pressButton(/Quality manual/);
  await pressButton(/Pipettes/);
  await chooseMenuItem("More options", "Edit requirement");

  expect(screen.getByLabelText("Text")).toHaveDisplayValue("Pipettes are calibrated monthly.");
});

test("shows a refused edit with Retry", async () => {
  const { device } = await openRequirement();
  device.setSwitches({ refusalStatus: 403 });
  await chooseMenuItem("More options", "Edit requirement");
  await enterText("Text", "Pipettes are calibrated monthly.");
  await pressButton("Save changes");
  expect(queryButton(/^Retry: Edit requirement/)).toBeOnTheScreen();
});

describe("deleting", () => {
  beforeEach(async () => {
    await seedLinkedTask();
    await openRequirement();
    await chooseMenuItem("More options", "Delete requirement");
    await pressButton("Delete");
  });

  test("returns to the standard", () => {
    expect(queryButton("1 Equipment, 0 of 3 compliant")).toBeOnTheScreen();
  });

  test("unlinks the task", () => {
    expect(getServerRecords(team, "tasks")).toMatchObject([{ requirementIds: [] }]);
  });
});

describe("the task link dialog", () => {
  let otherId;

  beforeEach(async () => {
    [{ id: otherId }] = (
      await seedStandard(team, { code: "ISO", title: "Laboratories" })
    ).requirements;
  });

  async function toggleLink(requirementIds, status) {
    await seedTask(team, { title: "Shared policy", requirementIds, status });
    await openRequirement();
    await pressButton("Link tasks");
    await pressControl("checkbox", /Shared policy/);
    await pressButton("Save");
    return getServerRecords(team, "tasks")[0];
  }

  test("links a task of another standard", async () => {
    const task = await toggleLink([otherId]);
    expect(task.requirementIds).toEqual([otherId, requirement.id]);
  });

  test("updates the requirement's status with a linked task that is accepted", async () => {
    await toggleLink([otherId], "accepted");
    expect(screen.getByText("Its task is accepted.")).toBeOnTheScreen();
  });

  test("unlinks a task and keeps its other links", async () => {
    const task = await toggleLink([requirement.id, otherId]);
    expect(task.requirementIds).toEqual([otherId]);
  });
});

test("shows the deleted state when another user deletes its chapter", async () => {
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
