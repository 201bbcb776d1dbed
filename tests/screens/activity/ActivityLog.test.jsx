import { screen } from "@testing-library/react-native";

import { createEntry } from "../../support/activityEntries";
import { createFakeServices } from "../../support/fakeServices";
import { pressButton } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTask, seedTeam } from "../../support/seed";

const SERVER_ERROR = { status: 500, data: { code: "internal_error", message: "" }, headers: {} };

let team;
let device;

beforeEach(async () => {
  team = await seedTeam();
  device = createFakeServices(team.api);
});

const createDeletion = (id, fields) =>
  createEntry("deleted", "tasks", `Task ${id}`, {}, { id, ...fields });

const createPage = (entries, nextCursor = null) => ({
  status: 200,
  data: { entries, nextCursor },
  headers: {},
});

/** `getResponse(cursor)` responds instead of the fake API, which has no activity route. */
function serveActivity(getResponse) {
  device.intercept((request, send) =>
    request.path.endsWith("/activity") ? getResponse(request.config.params.cursor) : send(),
  );
}

async function openSettings(role = "auditor") {
  await renderApp(team, { role, device });
  await pressButton("Settings");
}

async function openLog(role) {
  await openSettings(role);
  await pressButton("Activity log");
}

test("shows who changed what, with the old and new values", async () => {
  const values = { assigneeId: [team.member.id, team.consultant.id] };
  serveActivity(() => createPage([createEntry("fields_changed", "tasks", "Sign the log", values)]));
  await openLog();
  expect(screen.getByText("Meera Nair edited the task “Sign the log”")).toBeOnTheScreen();
  expect(screen.getByText("Assignee: Priya Sharma → Arjun Rao")).toBeOnTheScreen();
});

test("an entry opens its record", async () => {
  const { id: recordId, title } = await seedTask(team);
  serveActivity(() => createPage([createEntry("created", "tasks", title, {}, { recordId })]));
  await openLog();
  await pressButton(/created the task/);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("the entry of a deleted record is not a button", async () => {
  serveActivity(() => createPage([createDeletion(1)]));
  await openLog();
  expect(screen.queryByRole("button", { name: /Task 1/ })).toBeNull();
});

test("groups entries by day", async () => {
  const at = new Date(2020, 0, 6, 12).toISOString();
  serveActivity(() =>
    createPage([createDeletion(3), createDeletion(2), createDeletion(1, { at })]),
  );
  await openLog();
  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Activity log", "Today", "Mon 6 Jan 2020"]);
});

test("shows an overwritten text in full on request", async () => {
  const overwrittenText = "Agreed the scope. ".repeat(20).trim();
  const values = { minutes: [overwrittenText, "Short"] };
  serveActivity(() =>
    createPage([createEntry("conflict", "audit_meetings", "Opening meeting", values)]),
  );
  await openLog();
  await pressButton("Show all");
  expect(screen.getByText(`Overwritten: ${overwrittenText}`)).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  serveActivity((cursor) =>
    cursor === "2" ? createPage([createDeletion(1)]) : createPage([createDeletion(2)], "2"),
  );
  await openLog();
  expect(await screen.findByText(/Task 1/)).toBeOnTheScreen();
  expect(screen.getByText("This is where the log begins.")).toBeOnTheScreen();
});

test("a failed page keeps the entries and can be retried", async () => {
  serveActivity((cursor) => (cursor ? SERVER_ERROR : createPage([createDeletion(2)], "2")));
  await openLog();
  await screen.findByText("Earlier activity didn't load");
  serveActivity(() => createPage([createDeletion(1)]));
  await pressButton("Retry");
  expect(screen.getAllByText(/deleted the task/)).toHaveLength(2);
});

test("a failed first page can be retried", async () => {
  serveActivity(() => SERVER_ERROR);
  await openLog();
  serveActivity(() => createPage([]));
  await pressButton("Retry");
  expect(screen.getByText("No activity yet")).toBeOnTheScreen();
});

describe("offline", () => {
  beforeEach(async () => {
    await openSettings();
    await applyChange(() => device.setOffline(true));
    await pressButton("Activity log");
  });

  test("shows that it needs a connection", () => {
    expect(screen.getByText("The activity log needs a connection")).toBeOnTheScreen();
  });

  test("loads on reconnection", async () => {
    serveActivity(() => createPage([createDeletion(1)]));
    await applyChange(() => device.setOffline(false));
    expect(screen.getByText(/Task 1/)).toBeOnTheScreen();
  });
});

test("explains a server that keeps no log", async () => {
  await openLog();
  expect(screen.getByText("This server doesn't keep an activity log.")).toBeOnTheScreen();
});

test("is not offered to a Member", async () => {
  await openSettings("member");
  expect(screen.queryByText("Activity log")).toBeNull();
});

test("hides the entries from someone who becomes a Member while reading", async () => {
  serveActivity(() => createPage([createDeletion(1)]));
  await openLog();
  const path = `/orgs/${team.orgId}/members/${team.auditor.id}`;
  await applyChange(() => team.owner.request("PATCH", path, { role: "member" }));
  expect(screen.queryByText(/Task 1/)).toBeNull();
});
