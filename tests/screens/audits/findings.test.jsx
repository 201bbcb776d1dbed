import { screen } from "@testing-library/react-native";
import { format } from "date-fns";

import { uploadEvidence } from "../../../dev/stack/apiSetup";
import { closeAudit, createCorrectiveTask, createFinding } from "../../../dev/stack/auditSetup";
import {
  chooseMenuItem,
  enterText,
  openTab,
  pressButton,
  pressControl,
} from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { createEvidenceFile } from "../../support/seed";
import { renderAudit } from "./renderAudit";

const DESCRIPTION = /No calibration records since March/;

const seedFinding = ({ team, audit, requirementId }) =>
  createFinding(team.auditor, audit, { requirementId });

test("an incomplete finding shows an error for each missing field", async () => {
  await renderAudit();
  await pressButton("Add finding");
  await enterText("Description", "Unsigned log");

  await pressButton("Add finding");

  expect(screen.getByText("Choose the requirement.")).toBeOnTheScreen();
  expect(screen.getByText("Choose how serious it is.")).toBeOnTheScreen();
});

test("an incomplete finding keeps its text", async () => {
  await renderAudit();
  await pressButton("Add finding");
  await enterText("Description", "Unsigned log");

  await pressButton("Add finding");

  expect(screen.getByDisplayValue("Unsigned log")).toBeOnTheScreen();
});

test("an Auditor creates a corrective task from a prefilled form", async () => {
  const { listServerRecords, requirementId } = await renderAudit({ seedRecords: seedFinding });
  await pressButton("Create corrective task");

  await pressButton("Assignee: Choose");
  await pressControl("radio", /Priya Sharma/);
  await pressButton(/^Due date/);
  await pressButton(format(new Date(), "EEE d MMM yyyy"));
  await pressButton("Create task");

  expect(screen.getByText("Open · due today")).toBeOnTheScreen();
  expect(listServerRecords("tasks")).toMatchObject([
    {
      title: "Correct 1.1: No calibration records since March.",
      priority: "high",
      requirementIds: [requirementId],
    },
  ]);
});

test("an Auditor can edit a finding but not delete it", async () => {
  await renderAudit({ seedRecords: seedFinding });
  await pressButton(DESCRIPTION);

  await pressButton("More options");

  expect(screen.getByRole("menuitem", { name: "Edit finding" })).toBeOnTheScreen();
  expect(screen.queryByRole("menuitem", { name: "Delete finding" })).toBeNull();
});

test("the requirement names an open major finding as the reason for its status", async () => {
  await renderAudit({ seedRecords: seedFinding });
  await pressButton(DESCRIPTION);

  await pressButton(/Pipettes are calibrated/);

  expect(screen.getByText("Non-compliant")).toBeOnTheScreen();
  expect(screen.getByText(/^1 major finding is open/)).toBeOnTheScreen();
  expect(screen.getByText("#1 · Q1 internal audit")).toBeOnTheScreen();
});

test.each([
  ["major", /of a closed audit, so it must stay/],
  ["minor", /Its finding will stay open for good/],
])("deleting the task of a closed audit's %s finding shows a warning", async (severity, text) => {
  await renderAudit({
    role: "owner",
    async seedRecords({ team, audit, requirementId }) {
      const finding = await createFinding(team.owner, audit, { requirementId, severity });
      await createCorrectiveTask(team.owner, finding, { assigneeId: team.member.id });
      await closeAudit(team.owner, audit);
    },
  });
  await pressButton(DESCRIPTION);
  await pressButton(/Restart the calibration log/);

  await chooseMenuItem("More options", "Delete task");

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the root cause that the assignee submits shows on the finding", async () => {
  await renderAudit({
    role: "member",
    async seedRecords(seeded) {
      const { auditor, member } = seeded.team;
      const finding = await seedFinding(seeded);
      const task = await createCorrectiveTask(auditor, finding, { assigneeId: member.id });
      await uploadEvidence(member, task.id, createEvidenceFile());
    },
  });
  await pressButton(DESCRIPTION);
  await pressButton(/Restart the calibration log/);

  await pressButton("Submit for review");
  await enterText("Root cause", "Nobody owned the log.");
  await pressButton("Submit");
  await pressButton("Back");

  expect(screen.getByText("Finding 1")).toBeOnTheScreen();
  expect(screen.getByText("Nobody owned the log.")).toBeOnTheScreen();
});

test("a new finding's draft is restored without a requirement that was deleted", async () => {
  const { team, requirementId, restart } = await renderAudit();
  await pressButton("Add finding");
  await enterText("Description", "No calibration log.");
  await pressButton(/^Requirement:/);
  await pressControl("radio", /1\.1/);
  await applyChange(() => team.owner.request("DELETE", `/requirements/${requirementId}`));

  await restart();
  await openTab("Audits");
  await pressButton(/Q1 internal audit/);
  await pressButton("Add finding");
  await pressButton("Add finding");

  expect(screen.getByDisplayValue("No calibration log.")).toBeOnTheScreen();
  expect(screen.getByText("Choose the requirement.")).toBeOnTheScreen();
});
