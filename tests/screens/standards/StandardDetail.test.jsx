import { screen } from "@testing-library/react-native";

import * as statusReasonText from "../../../src/components/standards/statusReasonText";
import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import {
  getServerRecords,
  markNotApplicable,
  openStandard,
  queryButton,
} from "../../support/standardScreens";

const CHAPTER_MENU = "Options for Equipment";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

afterEach(() => jest.restoreAllMocks());

function createChapter(code, requirementCount) {
  const requirements = Array.from({ length: requirementCount }, (_, index) => ({
    code: `${code}.${index + 1}`,
    text: "Generated text",
  }));
  return { code, title: `Chapter ${code}`, requirements };
}

async function submitRequirement(code) {
  await enterText("Code", code);
  await enterText("Text", "Spills are reported.");
  await pressButton("Add requirement");
}

describe("a standard of four requirements", () => {
  let standard;

  beforeEach(async () => {
    standard = await seedStandard(team);
  });

  const seedLinkedTask = (index, options) =>
    seedTask(team, { requirementIds: [standard.requirements[index].id], ...options });

  test.each([
    [{ status: "accepted" }, /Compliant.*1 task accepted · 1 file$/],
    [{ status: "submitted" }, /In progress.*1 task awaiting review · 1 file$/],
    [{ status: "open" }, /In progress.*1 task, due \d+ \w+/],
    [{ dueInDays: -1 }, /Non-compliant.*1 task overdue$/],
  ])("a row with the task %j shows its status and summary", async (options, expectedText) => {
    await seedLinkedTask(0, options);
    await openStandard(team);
    expect(queryButton(/Pipettes/)).toHaveTextContent(expectedText);
  });

  test("3 compliant and 1 not applicable is 100% for the standard and the chapter", async () => {
    for (const index of [0, 1, 2]) await seedLinkedTask(index, { status: "accepted" });
    await markNotApplicable(team, standard.requirements[3]);
    await openStandard(team);
    expect(screen.getAllByText("100%")).toHaveLength(2);
  });

  test("all not applicable is a dash for the standard and the chapter", async () => {
    for (const requirement of standard.requirements) await markNotApplicable(team, requirement);
    await openStandard(team);
    expect(screen.getAllByText("—")).toHaveLength(2);
  });

  test("a new task renders only the row of its requirement", async () => {
    await openStandard(team);
    // Each render of a row formats its reason once.
    const formatSpy = jest.spyOn(statusReasonText, "formatShortReason");
    await applyChange(() => seedLinkedTask(0));
    expect(formatSpy.mock.calls.map(([{ reason }]) => reason)).toEqual(["unfinished"]);
  });

  test("a chapter collapses", async () => {
    await openStandard(team);
    await pressButton("1 Equipment, 0 of 4 compliant");
    expect(queryButton(/^1 Equipment/)).toBeCollapsed();
    expect(queryButton(/Pipettes/)).not.toBeOnTheScreen();
  });

  test.each(["auditor", "member"])("is read-only for %s", async (role) => {
    await openStandard(team, role);
    expect(queryButton(/Pipettes/)).toBeOnTheScreen();
    expect(queryButton(/options|Add requirement|Import/i)).not.toBeOnTheScreen();
  });

  test("shows the deleted state when another user deletes it", async () => {
    await openStandard(team);
    await applyChange(() => team.consultant.request("DELETE", `/standards/${standard.id}`));
    expect(screen.getByText("This standard was deleted")).toBeOnTheScreen();
  });

  test("adds a chapter", async () => {
    await openStandard(team);
    await chooseMenuItem("More options", "Add chapter");
    await enterText("Code", "2");
    await enterText("Title", "People");
    await pressButton("Add chapter");
    expect(queryButton(/^2 People/)).toBeOnTheScreen();
  });

  test("edits a chapter", async () => {
    await openStandard(team);
    await chooseMenuItem(CHAPTER_MENU, "Edit chapter");
    await enterText("Title", "Instruments");
    await pressButton("Save changes");
    expect(queryButton(/^1 Instruments/)).toBeOnTheScreen();
  });

  test("deletes a chapter after naming its requirements", async () => {
    await openStandard(team);
    await chooseMenuItem(CHAPTER_MENU, "Delete chapter");
    expect(screen.getByText(/the chapter and its 4 requirements/)).toBeOnTheScreen();
    await pressButton("Delete");
    expect(getServerRecords(team, "requirements")).toEqual([]);
  });

  test("adds a requirement to the chapter that its code starts with", async () => {
    await openStandard(team);
    await chooseMenuItem("More options", "Add requirement");
    await submitRequirement("1.5");
    expect(queryButton("1 Equipment, 0 of 5 compliant")).toBeOnTheScreen();
  });

  test("adds a requirement to the chapter whose button was pressed", async () => {
    await openStandard(team);
    await pressButton("Add requirement to Equipment");
    await submitRequirement("9.9");
    expect(queryButton("1 Equipment, 0 of 5 compliant")).toBeOnTheScreen();
  });

  test("shows a refused change with Retry", async () => {
    const { device } = await openStandard(team);
    device.setSwitches({ refusalStatus: 403 });
    await pressButton("Add requirement to Equipment");
    await submitRequirement("1.5");
    expect(queryButton(/^Retry: Add requirement/)).toBeOnTheScreen();
  });

  test("marks a requirement that was added offline as waiting", async () => {
    const { device } = await openStandard(team);
    await applyChange(() => device.setOffline(true));
    await pressButton("Add requirement to Equipment");
    await submitRequirement("1.5");
    expect(queryButton(/Spills/)).toContainElement(screen.getByLabelText("Waiting to sync"));
  });
});

test("a first requirement creates the General chapter", async () => {
  await seedStandard(team, { chapters: [] });
  await openStandard(team);
  await pressButton("Add one requirement");
  await submitRequirement("A.1");
  expect(queryButton("General, 0 of 1 compliant")).toBeOnTheScreen();
  expect(getServerRecords(team, "requirements")).toMatchObject([{ code: "A.1" }]);
});

test("a requirement moves to another chapter", async () => {
  await seedStandard(team, { chapters: [createChapter("A", 1), createChapter("B", 0)] });
  await openStandard(team);
  await pressButton(/Generated text/);
  await chooseMenuItem("More options", "Edit requirement");
  await pressButton(/^Chapter:/);
  await pressControl("radio", /Chapter B/);
  await pressButton("Save changes");
  expect(screen.getByText("QMS · Chapter B")).toBeOnTheScreen();
});

test("codes keep their stored order", async () => {
  const codes = ["1.2", "1.10", "COP.2.a", "COP.10.a"];
  const requirements = codes.map((code) => ({ code, text: "Text" }));
  await seedStandard(team, { chapters: [{ code: "", title: "General", requirements }] });
  await openStandard(team);
  expect(screen.getAllByText(/^(1|COP)\./).map(({ props }) => props.children)).toEqual(codes);
});

test("a long standard opens with its chapters collapsed", async () => {
  await seedStandard(team, { chapters: [createChapter("A", 30), createChapter("B", 30)] });
  await openStandard(team);
  expect(screen.getAllByRole("button", { name: /Chapter [AB]/, expanded: false })).toHaveLength(2);
});

test("a chapter of 10,000 requirements mounts only the rows near the viewport", async () => {
  await seedStandard(team, { chapters: [createChapter("A", 10_000)] });
  await openStandard(team);
  expect(screen.getAllByText("Generated text").length).toBeLessThan(100);
});
