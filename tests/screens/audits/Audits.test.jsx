import { screen } from "@testing-library/react-native";
import { format } from "date-fns";

import {
  closeAudit,
  createFinding,
  setChecklistResult,
  updateMeeting,
} from "../../../dev/stack/auditSetup";
import {
  chooseMenuItem,
  enterText,
  openTab,
  pressButton,
  pressControl,
} from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTeam } from "../../support/seed";
import { seedAudit } from "../../support/seedAudit";
import { renderAudit } from "./renderAudit";

const queryButton = (name) => screen.queryByRole("button", { name });

async function completeMeetings({ team, audit }) {
  await updateMeeting(team.owner, audit, "opening", { done: true });
  await updateMeeting(team.owner, audit, "closing", { done: true });
}

test("an Owner plans a one-day audit, which opens with four pending meetings", async () => {
  const team = await seedTeam();
  await seedStandard(team);
  await renderApp(team, { role: "owner" });
  await openTab("Audits");
  await pressButton("Plan audit");

  await enterText("Title", "Mock assessment");
  await pressButton("Lead auditor: Choose");
  await pressControl("radio", /Farah Siddiqui/);
  await pressButton(/^First day/);
  await pressButton(format(new Date(), "EEE d MMM yyyy"));
  await pressButton("Plan audit");

  expect(screen.getByText(/QMS · Led by Farah Siddiqui/)).toBeOnTheScreen();
  expect(screen.getAllByText("Pending")).toHaveLength(4);
});

test("an Auditor cannot plan an audit", async () => {
  await renderApp(await seedTeam(), { role: "auditor" });
  await openTab("Audits");

  expect(screen.getByText("No audits yet")).toBeOnTheScreen();
  expect(queryButton("Plan audit")).toBeNull();
});

test("the organisation's card counts down to its next audit", async () => {
  const team = await seedTeam();
  await seedAudit(team, { startInDays: 9 });
  await renderApp(team, { role: "member", orgId: null });

  expect(screen.getByText("Audit in 9 days")).toBeOnTheScreen();
});

test("an open audit form keeps its text when the audit is deleted", async () => {
  const { team, audit } = await renderAudit({ role: "owner" });
  await chooseMenuItem("More options", "Edit audit");
  await enterText("Title", "Q2 internal audit");

  await applyChange(() => team.consultant.request("DELETE", `/audits/${audit.id}`));

  expect(screen.getByText("This audit was deleted")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Q2 internal audit")).toBeOnTheScreen();
});

test("the closing bar lists the blockers", async () => {
  await renderAudit({
    async seedRecords({ team, audit, requirementId }) {
      await updateMeeting(team.owner, audit, "opening", { done: true });
      await createFinding(team.owner, audit, { requirementId });
    },
  });

  expect(screen.getByText("Needs the closing meeting and 1 corrective task")).toBeOnTheScreen();
});

test("the closing confirmation lists minor findings without a corrective task", async () => {
  await renderAudit({
    async seedRecords({ team, audit, requirementId }) {
      await createFinding(team.owner, audit, { requirementId, severity: "minor" });
      await createFinding(team.owner, audit, { requirementId, severity: "observation" });
      await completeMeetings({ team, audit });
    },
  });

  await pressButton("Close audit");

  expect(screen.getByText("1 minor finding has no corrective task")).toBeOnTheScreen();
  expect(screen.getByText("Finding 1 · 1.1")).toBeOnTheScreen();
});

test("the closing confirmation counts unchecked requirements and gaps without a finding", async () => {
  await renderAudit({
    async seedRecords({ team, audit, requirementId }) {
      await setChecklistResult(team.owner, audit, requirementId, { result: "gap" });
      await completeMeetings({ team, audit });
    },
  });

  await pressButton("Close audit");

  expect(
    screen.getByText("3 requirements aren't checked. 1 gap has no finding."),
  ).toBeOnTheScreen();
});

test("a typed conclusion is kept when another user closes the audit", async () => {
  const { team, audit } = await renderAudit({ seedRecords: completeMeetings });
  await pressButton("Close audit");
  await enterText("Conclusion", "Ready for assessment.");
  await applyChange(() => closeAudit(team.owner, audit));

  await pressButton("Close audit");

  expect(screen.getByText(/This audit is closed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Ready for assessment.")).toBeOnTheScreen();
});

test.each([
  [
    "This audit was deleted",
    ({ team, audit }) => team.owner.request("DELETE", `/audits/${audit.id}`),
  ],
  [
    "Your role no longer allows this",
    ({ team }) =>
      team.owner.request("PATCH", `/orgs/${team.orgId}/members/${team.auditor.id}`, {
        role: "member",
      }),
  ],
])("the closing confirmation is blocked with the reason “%s”", async (reason, makeChange) => {
  const seeded = await renderAudit({ seedRecords: completeMeetings });
  await pressButton("Close audit");

  await applyChange(() => makeChange(seeded));

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(queryButton("Close audit")).toBeNull();
});

test("a closed audit has no editing controls", async () => {
  await renderAudit({
    role: "owner",
    seedRecords: ({ team, audit }) => closeAudit(team.auditor, audit),
  });

  expect(screen.getByText(/Closed on .* by Farah Siddiqui/)).toBeOnTheScreen();
  expect(queryButton(/More options|Add finding|Close audit/)).toBeNull();
});

test("deleting an audit returns to the list", async () => {
  await renderAudit({ role: "consultant" });

  await chooseMenuItem("More options", "Delete audit");
  await pressButton("Delete");

  expect(screen.getByText("No audits yet")).toBeOnTheScreen();
});
