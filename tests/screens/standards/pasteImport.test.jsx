import { screen } from "@testing-library/react-native";

import { chooseMenuItem, enterText, pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { getServerRecords, openStandard, queryButton } from "../../support/standardScreens";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

const createList = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `R.${index + 1} | Rule ${index + 1}`).join("\n");

async function previewList(text) {
  const app = await openStandard(team);
  await chooseMenuItem("More options", "Import requirements");
  await pressButton("Paste");
  await enterText("Requirements", text);
  await pressButton("Preview");
  return app;
}

describe("into an empty standard", () => {
  beforeEach(() => seedStandard(team, { chapters: [] }));

  test("four lines become four requirements that are not started, at 0%", async () => {
    await previewList(createList(4));
    await pressButton("Import 4 requirements");
    expect(screen.getAllByText("Not started")).toHaveLength(4);
    expect(screen.getAllByText("0%")).toHaveLength(2);
  });

  test("the preview stores nothing", async () => {
    await previewList(createList(4));
    expect(screen.getByText("Rule 4")).toBeOnTheScreen();
    expect(getServerRecords(team, "requirements")).toEqual([]);
  });

  test("640 lines are sent in one request", async () => {
    const { device } = await previewList(createList(640));
    await pressButton("Import 640 requirements");
    expect(getServerRecords(team, "requirements")).toHaveLength(640);
    expect(device.requests.filter(({ path }) => path.endsWith("/import"))).toHaveLength(1);
  });

  test("names each problem with its row", async () => {
    await previewList("A | One\n\nB |\nA | Two");
    expect(
      screen.getByText("Row 3 has the code B but no text, so it is left out."),
    ).toBeOnTheScreen();
    expect(screen.getByText("Row 4 repeats the code A. Both are kept.")).toBeOnTheScreen();
  });

  test("explains a repeated code that may have lost a trailing zero", async () => {
    await previewList("1.1 | One\n1.1 | Ten");
    expect(screen.getByText(/If it should be 1\.10, format the code column/)).toBeOnTheScreen();
  });

  test("shows the problems past the fifth on request", async () => {
    await previewList("Prose\n".repeat(7));
    await pressButton("Show all 7");
    expect(screen.getByText(/^Row 7 has no \| or tab/)).toBeOnTheScreen();
  });

  test("reports that the extra columns of copied rows are ignored", async () => {
    await previewList("1.1\tKeep a log\tYes");
    expect(screen.getByText(/the others are left out/)).toBeOnTheScreen();
  });

  test("offers editing when no row is valid", async () => {
    await previewList("Prose");
    await pressButton("Edit the list");
    expect(screen.getByLabelText("Requirements")).toHaveDisplayValue("Prose");
  });

  test("Back returns to the pasted text", async () => {
    await previewList("A | One");
    await pressButton("Back");
    expect(screen.getByLabelText("Requirements")).toHaveDisplayValue("A | One");
  });

  test("asks before discarding a list that was previewed", async () => {
    await previewList("A | One");
    await pressButton("Back");
    await pressButton("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("refuses a blank list", async () => {
    await previewList(" \n");
    expect(screen.getByText("Paste at least one requirement.")).toBeOnTheScreen();
  });

  test("refuses 10,001 rows and names the limit", async () => {
    await previewList(createList(10_001));
    expect(screen.getByText(/up to 10,000 requirements/)).toBeOnTheScreen();
  });

  test("keeps the preview and shows the error when storage is full", async () => {
    const { device } = await previewList(createList(2));
    jest.spyOn(device.services.storage, "multiSet").mockRejectedValue(new Error("ENOSPC"));
    await pressButton("Import 2 requirements");
    expect(screen.getByText(/no space left/)).toBeOnTheScreen();
    expect(queryButton("Import 2 requirements")).toBeEnabled();
  });

  test("an offline import is sent after reconnecting", async () => {
    const { device } = await previewList(createList(2));
    await applyChange(() => device.setOffline(true));
    await pressButton("Import 2 requirements");
    expect(queryButton(/Rule 2/)).toBeOnTheScreen();
    await applyChange(() => device.setOffline(false));
    expect(getServerRecords(team, "requirements")).toHaveLength(2);
  });
});

describe("into a standard with requirements", () => {
  let standard;

  beforeEach(async () => {
    standard = await seedStandard(team);
  });

  test("a known code gets the new text and keeps its task", async () => {
    await seedTask(team, { status: "accepted", requirementIds: [standard.requirements[0].id] });
    await previewList("1.1 | Pipettes are calibrated twice a year.");
    await pressButton("Import 1 requirement");
    expect(queryButton(/twice a year/)).toHaveTextContent(/Compliant/);
    expect(getServerRecords(team, "requirements")).toHaveLength(4);
  });

  test("a changed row shows its previous text", async () => {
    await previewList("1.1 | Pipettes are calibrated twice a year.");
    expect(screen.getByText(`Was: ${standard.requirements[0].text}`)).toBeOnTheScreen();
  });

  test("a new edition names the requirements that it omits", async () => {
    await previewList("1.1 | New\n1.3 | New");
    expect(screen.getByText(/has dropped: 1\.2, 1\.4\.$/)).toBeOnTheScreen();
  });

  test("an unchanged list has nothing to import", async () => {
    await previewList(`1.1 | ${standard.requirements[0].text}`);
    expect(screen.getByText("These requirements are already in the standard.")).toBeOnTheScreen();
    expect(queryButton(/^Import/)).not.toBeOnTheScreen();
  });

  test("a chapter's menu sends every row to that chapter", async () => {
    await openStandard(team);
    await chooseMenuItem("Options for Equipment", "Paste into chapter");
    await enterText("Requirements", createList(2));
    await pressButton("Preview");
    await pressButton("Import 2 requirements");
    expect(queryButton("1 Equipment, 0 of 6 compliant")).toBeOnTheScreen();
  });
});

test("the pasted list stays on screen when its standard is deleted", async () => {
  const standard = await seedStandard(team, { chapters: [] });
  await openStandard(team);
  await pressButton("Import requirements");
  await pressButton("Paste");
  await enterText("Requirements", createList(1));
  await applyChange(() => team.consultant.request("DELETE", `/standards/${standard.id}`));
  expect(screen.getByLabelText("Requirements")).toHaveDisplayValue(createList(1));
});

test("a previewed list returns to its text when its standard is deleted", async () => {
  const standard = await seedStandard(team, { chapters: [] });
  await previewList(createList(1));
  await applyChange(() => team.consultant.request("DELETE", `/standards/${standard.id}`));
  expect(screen.getByLabelText("Requirements")).toHaveDisplayValue(createList(1));
});
