import { screen } from "@testing-library/react-native";
import { format } from "date-fns";

import { closeAudit, createFinding, updateMeeting } from "../../../dev/stack/auditSetup";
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

test("marking the opening meeting done starts the audit", async () => {
  const { listServerRecords } = await renderAudit();
  await pressButton(/Opening/);

  await enterText("Minutes", "Scope agreed.");
  await pressControl("radio", "Done");
  await pressButton("Save meeting");

  expect(screen.getByText("In progress")).toBeOnTheScreen();
  expect(listServerRecords("auditMeetings").map(({ minutes }) => minutes)).toContain(
    "Scope agreed.",
  );
});

test.each([
  ["closed", ({ team, audit }) => closeAudit(team.owner, audit), "This audit has been closed"],
  [
    "deleted",
    ({ team, audit }) => team.owner.request("DELETE", `/audits/${audit.id}`),
    "This audit was deleted",
  ],
])("typed minutes are kept when the audit is %s", async (_name, changeAudit, message) => {
  const seeded = await renderAudit();
  await pressButton(/Internal/);
  await enterText("Minutes", "Scope agreed.");

  await applyChange(() => changeAudit(seeded));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Scope agreed.")).toBeOnTheScreen();
});

test("an open audit form keeps its text when the audit is deleted", async () => {
  const { team, audit } = await renderAudit({ role: "owner" });
  await chooseMenuItem("More options", "Edit audit");
  await enterText("Title", "Q2 internal audit");

  await applyChange(() => team.consultant.request("DELETE", `/audits/${audit.id}`));

  expect(screen.getByText("This audit was deleted")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Q2 internal audit")).toBeOnTheScreen();
});

test("a Member reads only the meeting that they attend", async () => {
  await renderAudit({
    role: "member",
    seedRecords: ({ team, audit }) =>
      updateMeeting(team.owner, audit, "opening", {
        attendeeIds: [team.member.id],
        agenda: "Scope",
      }),
  });
  expect(queryButton(/Closing|Checklist|Add finding|Close audit/)).toBeNull();

  await pressButton(/Opening/);

  expect(screen.getByText("Scope")).toBeOnTheScreen();
  expect(queryButton("Save meeting")).toBeNull();
});

test("an open meeting is hidden from a Member who no longer attends", async () => {
  const setAttendees = ({ team, audit }, attendeeIds) =>
    updateMeeting(team.owner, audit, "opening", { attendeeIds });
  const app = await renderAudit({
    role: "member",
    seedRecords: (seeded) => setAttendees(seeded, [seeded.team.member.id]),
  });
  await pressButton(/Opening/);

  await applyChange(() => setAttendees(app, []));

  expect(screen.getByText("This meeting isn't available")).toBeOnTheScreen();
});

test("the closing bar lists the blockers", async () => {
  await renderAudit({
    seedRecords: ({ team, audit, requirementId }) =>
      createFinding(team.owner, audit, { requirementId }),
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

test("a typed conclusion is kept when another user closes the audit", async () => {
  const { team, audit } = await renderAudit({ seedRecords: completeMeetings });
  await pressButton("Close audit");
  await enterText("Conclusion", "Ready for assessment.");
  await applyChange(() => closeAudit(team.owner, audit));

  await pressButton("Close audit");

  expect(screen.getByText(/This audit is closed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Ready for assessment.")).toBeOnTheScreen();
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
