import { screen } from "@testing-library/react-native";

import { SAMPLE_CHAPTER } from "../../../dev/stack/sampleChapter";
import { formatLongDate } from "../../../src/lib/format";
import { mockBackButton } from "../../support/backButton";
import { enterText, longPressButton, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { getTexts } from "../../support/taskScreens";
import {
  getServerRecords,
  markNotApplicable,
  openStandard,
  queryButton,
} from "../../support/standardScreens";

const SEARCH_LABEL = "Find a code or word";
const STAFF_CHAPTER = {
  code: "2",
  title: "Staff",
  requirements: [{ code: "2.1", text: "Staff are trained to read the fridge log." }],
};
const TODAY = new Date().toISOString().slice(0, 10);

let team;
let requirements;

beforeEach(async () => {
  team = await seedTeam();
  ({ requirements } = await seedStandard(team, { chapters: [SAMPLE_CHAPTER, STAFF_CHAPTER] }));
});

afterEach(() => jest.restoreAllMocks());

const getCodes = () => getTexts(/^\d\.\d$/);
const getServerTitles = () => getServerRecords(team, "tasks").map(({ title }) => title);

async function openBatchForm() {
  await pressButton("Create tasks");
  await pressButton(/^Assignee/);
  await pressControl("radio", /Priya Sharma/);
  await pressButton(/^Due date/);
  await pressButton(new RegExp(formatLongDate(TODAY)));
}

describe("search", () => {
  test("finds a word across chapters, and counts the matches", async () => {
    await openStandard(team, "member");
    await enterText(SEARCH_LABEL, "FRIDGE");
    expect(getCodes()).toEqual(["1.2", "2.1"]);
    expect(screen.getByRole("radio", { name: "All 2" })).toBeChecked();
  });

  test("expands a collapsed chapter that has a match", async () => {
    await openStandard(team);
    await pressButton(/^2 Staff/);
    await enterText(SEARCH_LABEL, "2.1");
    expect(getCodes()).toEqual(["2.1"]);
  });

  test("filters the requirements that have no task yet", async () => {
    await seedTask(team, { requirementIds: [requirements[0].id] });
    await markNotApplicable(team, requirements[1]);
    await openStandard(team);
    await pressControl("radio", "No task yet 3");
    expect(getCodes()).toEqual(["1.3", "1.4", "2.1"]);
  });

  test("clears the query and the filter from the no-match state", async () => {
    await openStandard(team);
    await pressControl("radio", "Compliant 0");
    await enterText(SEARCH_LABEL, "zebra");
    await pressButton("Clear search and filters");
    expect(getCodes()).toHaveLength(5);
  });
});

describe("selection", () => {
  test("creates a task with the shared values for each applicable requirement of a chapter", async () => {
    await markNotApplicable(team, requirements[3]);
    await openStandard(team);
    await pressButton("Assign tasks");
    await pressControl("checkbox", /^1 Equipment/);
    await openBatchForm();
    await pressControl("radio", "High");
    await pressControl("radio", "Quarterly");
    await pressButton("Create");

    expect(getServerRecords(team, "tasks")).toMatchObject(
      requirements.slice(0, 3).map(({ id, code, text }) => ({
        title: `${code}: ${text}`,
        requirementIds: [id],
        assigneeId: team.member.id,
        dueDate: TODAY,
        priority: "high",
        recurrence: "quarterly",
      })),
    );
  });

  async function enterChapterReason(role) {
    await openStandard(team, role);
    await pressButton("Select");
    await pressControl("checkbox", /^1 Equipment/);
    await pressButton("Not applicable");
    await enterText("Why doesn't it apply?", "Outsourced.");
  }

  test("marks a chapter as not applicable with one reason", async () => {
    await enterChapterReason();
    await pressButton("Save");

    const reasons = getServerRecords(team, "requirements").map((item) => item.notApplicableReason);
    expect(reasons).toEqual([...Array(4).fill("Outsourced."), null]);
  });

  test("skips a requirement that is deleted while the reason is typed", async () => {
    await enterChapterReason();
    await applyChange(() =>
      team.consultant.request("DELETE", `/requirements/${requirements[0].id}`),
    );
    await pressButton("Save");

    const reasons = getServerRecords(team, "requirements").map((item) => item.notApplicableReason);
    expect(reasons).toEqual([...Array(3).fill("Outsourced."), null]);
  });

  test("keeps the typed reason when the user's role loses the permission", async () => {
    await enterChapterReason("consultant");
    const memberPath = `/orgs/${team.orgId}/members/${team.consultant.id}`;
    await applyChange(() => team.owner.request("PATCH", memberPath, { role: "auditor" }));
    expect(screen.getByDisplayValue("Outsourced.")).toBeOnTheScreen();
  });

  test("refuses to mark more than 200 requirements as not applicable", async () => {
    const rows = Array(201).fill({ code: "A", text: "Generated text" });
    await seedStandard(team, {
      title: "Long list",
      chapters: [{ ...STAFF_CHAPTER, requirements: rows }],
    });
    await renderApp(team, { role: "owner" });
    await pressButton(/Long list/);
    await pressButton("Select");
    await pressButton("Select all 201");
    await pressButton("Not applicable");
    expect(
      await screen.findByText("Mark up to 200 as not applicable at a time."),
    ).toBeOnTheScreen();
  });

  test("selects all that match", async () => {
    await openStandard(team);
    await enterText(SEARCH_LABEL, "fridge");
    await pressButton("Select");
    await pressButton("Select all 2");
    await enterText(SEARCH_LABEL, "");
    expect(screen.getByRole("checkbox", { name: /^1 Equipment/ })).toBePartiallyChecked();
    expect(screen.getByRole("checkbox", { name: /^2 Staff/ })).toBeChecked();
  });

  test.each([
    ["Skip", 5],
    ["Add another", 6],
  ])(
    "with “%s” for a requirement that has a task, results in %i tasks",
    async (choice, expectedCount) => {
      await seedTask(team, { requirementIds: [requirements[0].id] });
      await openStandard(team);
      await pressButton("Select");
      await pressButton("Select all 5");
      await openBatchForm();
      await pressControl("radio", choice);
      await pressButton("Create");
      expect(getServerTitles()).toHaveLength(expectedCount);
    },
  );

  test("continues with the same due date until every requirement has a task", async () => {
    await openStandard(team);
    await longPressButton(/Staff are trained/);
    await openBatchForm();
    await pressButton("Create");
    await pressControl("checkbox", /^1 Equipment/);
    await pressButton("Create tasks");
    await pressButton(/^Assignee/);
    await pressControl("radio", /Arjun Rao/);
    await pressButton("Create");

    expect(getServerTitles()).toHaveLength(5);
    expect(queryButton("Select")).toBeOnTheScreen();
  });

  test("ends on Android's back button, which leaves the screen open", async () => {
    const pressBackButton = mockBackButton();
    await openStandard(team);
    await pressButton("Select");
    await pressBackButton();
    expect(queryButton("Select")).toBeOnTheScreen();
  });

  test("is absent for an Auditor", async () => {
    await openStandard(team, "auditor");
    expect(queryButton(/^(Select|Assign tasks)$/)).toBeNull();
  });
});
