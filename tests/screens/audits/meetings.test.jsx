import { screen } from "@testing-library/react-native";

import { closeAudit, updateMeeting } from "../../../dev/stack/auditSetup";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { renderAudit } from "./renderAudit";

const queryButton = (name) => screen.queryByRole("button", { name });

test("the action of a planned audit opens its pre-audit meeting", async () => {
  await renderAudit();
  await pressButton("Schedule first meeting");
  expect(screen.getByRole("heading", { name: "Pre-audit meeting" })).toBeOnTheScreen();
});

test("an unscheduled meeting that is marked done gets the current time", async () => {
  const { listServerRecords } = await renderAudit();
  await pressButton(/Internal/);

  await pressControl("radio", "Done");
  await pressButton("Save meeting");

  const meeting = listServerRecords("auditMeetings").find(({ done }) => done);
  expect(meeting.scheduledAt).toEqual(expect.any(String));
});

test("a meeting copies the attendees of another", async () => {
  await renderAudit({
    seedRecords: ({ team, audit }) =>
      updateMeeting(team.owner, audit, "opening", { attendeeIds: [team.member.id] }),
  });
  await pressButton(/Closing/);

  await pressButton("Same as the opening meeting");

  expect(queryButton("Attendees: Priya Sharma")).toBeOnTheScreen();
});

test("a pending meeting of a closed audit is shown as not held", async () => {
  await renderAudit({ seedRecords: ({ team, audit }) => closeAudit(team.owner, audit) });
  expect(screen.getAllByText("Not held")).toHaveLength(2);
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
