import { screen } from "@testing-library/react-native";

import { updateMeeting } from "../../../dev/stack/auditSetup";
import { enterText, openTab, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { renderAudit } from "./renderAudit";

const MINUTES = "Scope agreed.";

let app;

const queryNotice = () => screen.queryByText("Draft restored");
const editOnServer = (values) =>
  applyChange(() => updateMeeting(app.team.owner, app.audit, "internal", values));

async function restartAndOpenForm() {
  await app.restart();
  await openTab("Audits");
  await pressButton(/Q1 internal audit/);
  await pressButton(/Internal/);
}

async function saveAndGetRequestBody() {
  await pressButton("Save meeting");
  return JSON.parse(app.device.requests.findLast(({ method }) => method === "PATCH").config.data);
}

async function listDraftKeys() {
  await applyChange(() => app.device.setForeground(false));
  const keys = await app.device.services.storage.getAllKeys();
  return keys.filter((key) => key.startsWith("drafts/"));
}

beforeEach(async () => {
  app = await renderAudit();
  await pressButton(/Internal/);
  await enterText("Minutes", MINUTES);
});

test("unsaved minutes are restored after a restart, with a notice", async () => {
  await restartAndOpenForm();
  expect(screen.getByDisplayValue(MINUTES)).toBeOnTheScreen();
  expect(queryNotice()).toBeOnTheScreen();
});

test("a restored draft sends only its own fields, with their earlier base values", async () => {
  await editOnServer({ agenda: "Gaps", minutes: "By the Owner" });
  await restartAndOpenForm();
  expect(await saveAndGetRequestBody()).toEqual({ minutes: MINUTES, baseValues: { minutes: "" } });
});

test("a restored attendee who has been removed is not sent", async () => {
  const { owner, orgId, member } = app.team;
  await pressButton(/^Attendees/);
  await pressControl("checkbox", /Priya Sharma/);
  await pressButton("Done");
  await applyChange(() => owner.request("DELETE", `/orgs/${orgId}/members/${member.id}`));

  await restartAndOpenForm();

  expect(await saveAndGetRequestBody()).not.toHaveProperty("attendeeIds");
});

test("saving deletes the draft", async () => {
  await pressButton("Save meeting");
  expect(await listDraftKeys()).toEqual([]);
});

test("a confirmed discard on leaving deletes a restored draft", async () => {
  await restartAndOpenForm();
  await pressButton("Close");
  await pressButton("Discard");
  expect(await listDraftKeys()).toEqual([]);
});

test("closing a blocked form deletes the draft", async () => {
  await applyChange(() => app.team.owner.request("DELETE", `/audits/${app.audit.id}`));
  await pressButton("Close without saving");
  expect(await listDraftKeys()).toEqual([]);
});

test("Discard draft replaces the draft with the current record", async () => {
  await editOnServer({ minutes: "By the Owner" });
  await restartAndOpenForm();

  await pressButton("Discard draft");
  await pressButton("Discard");

  expect(screen.getByDisplayValue("By the Owner")).toBeOnTheScreen();
  expect(queryNotice()).toBeNull();
  expect(await listDraftKeys()).toEqual([]);
});
