import { screen } from "@testing-library/react-native";

import { getStarterRequirements } from "../../../src/domain/standardTemplates";
import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTeam } from "../../support/seed";
import { getServerRecords, openStandard, queryButton } from "../../support/standardScreens";

const STARTER_REQUIREMENTS = getStarterRequirements({ code: "ISO 9001" });

let team;

beforeEach(async () => {
  team = await seedTeam();
});

describe("in a new standard", () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp(team, { role: "owner" }));
    await pressButton("Add standard");
    await pressControl("radio", "ISO");
    await pressControl("checkbox", /A starter, not the official text/);
  });

  test("prefixes the title", () => {
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(/^Starter checklist: Quality/);
  });

  test("can be added offline", async () => {
    await applyChange(() => device.setOffline(true));
    await pressButton("Add standard");
    await applyChange(() => device.setOffline(false));
    expect(getServerRecords(team, "requirements")).toHaveLength(STARTER_REQUIREMENTS.length);
  });

  test("is deselected by choosing another template", async () => {
    await pressControl("radio", "NAAC");
    await pressButton("Add standard");
    expect(getServerRecords(team, "standards")[0].title).not.toContain("Starter");
    expect(getServerRecords(team, "requirements")).toEqual([]);
  });
});

describe("in an existing standard", () => {
  function seedIsoStandard(requirements = []) {
    const chapters = [{ code: "4", title: "Context", requirements }];
    return seedStandard(team, { template: "ISO", code: "ISO 9001", chapters });
  }

  async function addFromEmptyState() {
    await seedIsoStandard();
    await openStandard(team);
    await pressButton("Add starter checklist");
    await pressButton("Add");
  }

  test("adds each entry to the chapter that prefixes its code", async () => {
    await addFromEmptyState();
    expect(queryButton("4 Context, 0 of 4 compliant")).toBeOnTheScreen();
  });

  test("prefixes the title", async () => {
    await addFromEmptyState();
    expect(getServerRecords(team, "standards")[0].title).toBe("Starter checklist: Quality manual");
  });

  test.each([
    ["some", STARTER_REQUIREMENTS.slice(1), "Starter checklist: Quality manual"],
    ["all", STARTER_REQUIREMENTS, "Quality manual"],
  ])(
    "an import that replaces %s of its texts sets the title accordingly",
    async (_, rows, expectedTitle) => {
      await addFromEmptyState();
      await chooseMenuItem("More options", "Import requirements");
      await pressButton("Paste");
      await enterText("Requirements", rows.map(({ code }) => `${code} | Official text`).join("\n"));
      await pressButton("Preview");
      await pressButton(`Import ${rows.length} requirements`);
      expect(getServerRecords(team, "standards")[0].title).toBe(expectedTitle);
    },
  );

  test("keeps the text of a requirement that has one of its codes", async () => {
    await seedIsoStandard([{ code: "4.1", text: "Our own wording." }]);
    await openStandard(team);
    await chooseMenuItem("More options", "Add starter checklist");
    await pressButton("Add");
    const requirements = getServerRecords(team, "requirements");
    expect(requirements).toHaveLength(STARTER_REQUIREMENTS.length);
    expect(requirements.filter(({ code }) => code === "4.1")).toMatchObject([
      { text: "Our own wording." },
    ]);
  });

  test("is not offered to an Auditor", async () => {
    await seedIsoStandard();
    await openStandard(team, "auditor");
    expect(queryButton("Add starter checklist")).toBeNull();
  });
});
