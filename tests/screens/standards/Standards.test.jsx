import { screen } from "@testing-library/react-native";

import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { getServerRecords, openStandard, queryButton } from "../../support/standardScreens";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

async function openStandardsTab(role = "owner") {
  const app = await renderApp(team, { role });
  // The Dashboard has a segment with the same text, but only the tab has this label.
  await app.user.press(screen.getByLabelText("Standards"));
  return app;
}

describe("the list", () => {
  test("shows a standard's version, percentage and counts", async () => {
    const { requirements } = await seedStandard(team, { version: "2nd edition" });
    await seedTask(team, { status: "accepted", requirementIds: [requirements[0].id] });
    await openStandardsTab();
    expect(queryButton(/Quality manual · 2nd edition/)).toHaveTextContent(/25%.*1 of 4 compliant/);
  });

  test("has no Add standard for an Auditor", async () => {
    await seedStandard(team);
    await openStandardsTab("auditor");
    expect(screen.getByRole("heading", { name: "Standards" })).toBeOnTheScreen();
    expect(queryButton("Add standard")).not.toBeOnTheScreen();
  });

  test("has no tab for a Member", async () => {
    await renderApp(team, { role: "member" });
    expect(screen.queryByLabelText("Standards")).not.toBeOnTheScreen();
  });
});

describe("adding", () => {
  async function openForm() {
    const app = await openStandardsTab("consultant");
    await pressButton("Add standard");
    return app;
  }

  test("a custom standard opens with no requirements", async () => {
    await openForm();
    await enterText("Code", "QM");
    await enterText("Title", "Our manual");
    await pressButton("Add standard");
    expect(screen.getByText("No requirements yet")).toBeOnTheScreen();
    expect(getServerRecords(team, "standards")).toMatchObject([
      { template: "custom", code: "QM", title: "Our manual", version: "" },
    ]);
  });

  test("a template creates its chapters, with the edited version", async () => {
    await openForm();
    await pressControl("radio", "ISO");
    await pressControl("radio", /ISO 15189/);
    await enterText("Version", "2027");
    await pressButton("Add standard");
    expect(getServerRecords(team, "standards")).toMatchObject([
      { template: "ISO", code: "ISO 15189", version: "2027" },
    ]);
    expect(getServerRecords(team, "chapters").map(({ code }) => code)).toEqual([
      "4",
      "5",
      "6",
      "7",
      "8",
    ]);
  });

  test("changing the template replaces only what the user did not type", async () => {
    await openForm();
    await pressControl("radio", "NAAC");
    await enterText("Title", "Our self-study");
    await pressControl("radio", "CAP");
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("CAP");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Our self-study");
  });

  test("requires a code and a title", async () => {
    await openForm();
    await pressButton("Add standard");
    expect(screen.getByText("Enter a short code.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  });

  test("offline, the standard is listed with a waiting mark", async () => {
    const { device } = await openForm();
    await applyChange(() => device.setOffline(true));
    await pressControl("radio", "NAAC");
    await pressButton("Add standard");
    await pressButton("Back");
    expect(screen.getByLabelText("Waiting to sync")).toBeOnTheScreen();
  });
});

test("editing keeps a field that someone else changed in the meantime", async () => {
  const { id } = await seedStandard(team);
  await openStandard(team);
  await chooseMenuItem("More options", "Edit standard");
  await applyChange(() => team.consultant.request("PATCH", `/standards/${id}`, { version: "2" }));
  await enterText("Title", "Lab manual");
  await pressButton("Save changes");
  expect(screen.getByText("Lab manual · 2")).toBeOnTheScreen();
});

describe("deleting", () => {
  beforeEach(async () => {
    const { requirements } = await seedStandard(team);
    await seedTask(team, { requirementIds: [requirements[0].id, requirements[1].id] });
    await openStandard(team);
    await chooseMenuItem("More options", "Delete standard");
  });

  test("names what is deleted and what is unlinked", () => {
    expect(
      screen.getByText(/“Quality manual” with its 1 chapter and 4 requirements.* 1 linked task /),
    ).toBeOnTheScreen();
  });

  test("Cancel keeps the standard", async () => {
    await pressButton("Cancel");
    expect(getServerRecords(team, "standards")).toHaveLength(1);
  });

  test("returns to the previous screen", async () => {
    await pressButton("Delete");
    expect(screen.getByLabelText("Nothing to measure yet")).toBeOnTheScreen();
  });

  test("keeps the task, unlinked", async () => {
    await pressButton("Delete");
    expect(getServerRecords(team, "tasks")).toMatchObject([{ requirementIds: [] }]);
  });
});
