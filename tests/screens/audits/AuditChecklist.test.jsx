import { screen } from "@testing-library/react-native";

import { closeAudit, setChecklistResult } from "../../../dev/stack/auditSetup";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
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

test("pressing a result marks the requirement", async () => {
  await renderChecklist();
  await pressControl("checkbox", "1.2: Conforming");
  expect(screen.getByRole("heading", { name: "1 of 4 checked" })).toBeOnTheScreen();
});

test("pressing the current result clears it", async () => {
  await renderChecklist({ seedRecords: seedGap });
  await pressControl("checkbox", "1.1: Gap");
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

test("an empty checklist links an editor to the standard", async () => {
  await renderChecklist({ role: "owner", chapters: [] });
  await pressButton("Add requirements");
  expect(screen.getByRole("button", { name: "Import requirements" })).toBeOnTheScreen();
});

test("a requirement shows its evidence with the review state", async () => {
  await renderChecklist({
    seedRecords: ({ team, requirementId }) =>
      seedTask(team, { status: "submitted", requirementIds: [requirementId] }),
  });

  expect(screen.getByText("1 file awaiting review: Certificate.pdf")).toBeOnTheScreen();
  expect(screen.getAllByText("No evidence")).toHaveLength(3);
});

test("“To check” hides earlier results, but not one that is marked under it", async () => {
  await renderChecklist({ seedRecords: seedGap });
  await pressControl("radio", "To check 3");

  await pressControl("checkbox", "1.2: Gap");

  expect(screen.queryByRole("checkbox", { name: "1.1: Gap" })).toBeNull();
  expect(screen.getByRole("checkbox", { name: "1.2: Gap" })).toBeChecked();
});

test("a long checklist opens collapsed", async () => {
  await renderChecklist({ chapters: createChapters(3, 30) });
  expect(screen.getByRole("button", { name: /Chapter 1/ })).toBeCollapsed();
});

test("a search shows its matches in a chapter that the user collapsed", async () => {
  await renderChecklist();
  await pressButton(/Equipment/);

  await enterText("Find a code or word", "1.3");

  expect(screen.getByRole("checkbox", { name: "1.3: Gap" })).toBeOnTheScreen();
});

test("the result of a deleted requirement is listed as out of scope", async () => {
  const { team, requirementId } = await renderChecklist({ seedRecords: seedGap });

  await applyChange(() => team.owner.request("DELETE", `/requirements/${requirementId}`));

  expect(screen.getByRole("heading", { name: "0 of 3 checked" })).toBeOnTheScreen();
  expect(screen.getByText("No longer in scope")).toBeOnTheScreen();
  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

test("a user who becomes a Member sees why the checklist is hidden", async () => {
  const { team } = await renderChecklist({ seedRecords: seedGap });
  const memberPath = `/orgs/${team.orgId}/members/${team.auditor.id}`;

  await applyChange(() => team.owner.request("PATCH", memberPath, { role: "member" }));

  expect(screen.getByText("Your role has changed")).toBeOnTheScreen();
  expect(screen.queryByText(/of 4 checked/)).toBeNull();
});

test("a typed note is kept when the audit is deleted", async () => {
  const { team, audit } = await renderChecklist();
  await pressButton("1.2: Add note");
  await enterText("Note", "The log stops in March.");

  await applyChange(() => team.owner.request("DELETE", `/audits/${audit.id}`));

  expect(screen.getByDisplayValue("The log stops in March.")).toBeOnTheScreen();
});

test("a checklist whose standards are deleted links an editor to the audit's form", async () => {
  const { team, audit } = await renderChecklist({ role: "owner" });
  await applyChange(() => team.owner.request("DELETE", `/standards/${audit.standardIds[0]}`));

  await pressButton("Choose standards");

  expect(screen.getByRole("heading", { name: "Edit audit" })).toBeOnTheScreen();
});

test("a closed audit shows its results after the standard is deleted", async () => {
  await renderChecklist({
    async seedRecords(seeded) {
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
