import { screen } from "@testing-library/react-native";

import { closeAudit, setChecklistResult } from "../../../dev/stack/auditSetup";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { seedTask } from "../../support/seed";
import { createChapters } from "../../support/seedAudit";
import { renderAudit } from "./renderAudit";

async function renderChecklist(options) {
  const app = await renderAudit(options);
  await pressButton(/Checklist/);
  return app;
}

const seedGap = ({ team, audit, requirementId }) =>
  setChecklistResult(team.auditor, audit, requirementId, { result: "gap", note: "Overdue" });

test("one tap marks a requirement, and a second clears it", async () => {
  await renderChecklist();

  await pressControl("checkbox", "1.2: Conforming");
  expect(screen.getByRole("heading", { name: "1 of 4 checked" })).toBeOnTheScreen();

  await pressControl("checkbox", "1.2: Conforming");
  expect(screen.getByRole("heading", { name: "0 of 4 checked" })).toBeOnTheScreen();
});

test("a gap offers a finding that starts with its note", async () => {
  const { listServerRecords } = await renderChecklist();
  await pressControl("checkbox", "1.2: Gap");
  await pressButton("1.2: Add note");
  await enterText("Note", "The log stops in March.");
  await pressButton("Save note");

  await pressButton(/Raise a finding/);
  await pressControl("radio", "Minor");
  await pressButton("Add finding");

  expect(screen.getByText("Finding 1 · Minor")).toBeOnTheScreen();
  expect(listServerRecords("findings")).toMatchObject([
    { requirementCode: "1.2", description: "The log stops in March." },
  ]);
});

test("an empty checklist leads an editor to the standard", async () => {
  await renderChecklist({ role: "owner", chapters: [] });
  await pressButton("Add requirements");
  expect(screen.getByRole("button", { name: "Import requirements" })).toBeOnTheScreen();
});

test("a requirement shows its evidence", async () => {
  await renderChecklist({
    prepare: ({ team, requirementId }) =>
      seedTask(team, { status: "submitted", requirementIds: [requirementId] }),
  });

  expect(screen.getByText("1 file: Certificate.pdf")).toBeOnTheScreen();
  expect(screen.getAllByText("No evidence")).toHaveLength(3);
});

test("“To check” hides earlier results, but not one that is marked under it", async () => {
  await renderChecklist({ prepare: seedGap });
  await pressControl("radio", "To check 3");

  await pressControl("checkbox", "1.2: Gap");

  expect(screen.queryByRole("checkbox", { name: "1.1: Gap" })).toBeNull();
  expect(screen.getByRole("checkbox", { name: "1.2: Gap" })).toBeChecked();
});

test("a long checklist opens collapsed, and a search reaches into its chapters", async () => {
  await renderChecklist({ chapters: createChapters(3, 30) });
  expect(screen.queryByRole("checkbox")).toBeNull();

  await enterText("Find a code or word", "3.27");

  expect(screen.getByRole("checkbox", { name: "3.27: Gap" })).toBeOnTheScreen();
});

test("a closed audit shows its results after the standard is deleted", async () => {
  await renderChecklist({
    async prepare(seeded) {
      const { team, audit } = seeded;
      await seedGap(seeded);
      await closeAudit(team.auditor, audit);
      await team.owner.request("DELETE", `/standards/${audit.standardIds[0]}`);
    },
  });

  expect(screen.getByRole("heading", { name: "1 of 4 checked · 1 gap" })).toBeOnTheScreen();
  expect(screen.getByText("Pipettes are calibrated every year.")).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});
