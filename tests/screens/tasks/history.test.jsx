import { screen } from "@testing-library/react-native";

import { applyChange } from "../../support/renderApp";
import { getTexts, renderTaskDetail, sendComment, setOffline } from "../../support/taskScreens";

/** Adds `events` to every later pull, since the fake API creates no conflicts and has no clock skew. */
async function deliverEvents({ device, team, task }, events) {
  const taskEvents = events.map((fields, index) => ({
    id: `event-${index}`,
    taskId: task.id,
    sequence: 1000 + index,
    eventType: "comment",
    comment: null,
    fileName: null,
    changes: [],
    byUserId: team.consultant.id,
    at: "2027-01-07T12:00:00Z",
    clientTime: null,
    ...fields,
  }));
  device.intercept(async (request, send) => {
    const response = await send();
    if (!request.path.endsWith("/changes")) return response;
    const page = typeof response.data === "string" ? JSON.parse(response.data) : response.data;
    return { ...response, data: { ...page, records: { ...page.records, taskEvents } } };
  });
  await applyChange(() => device.setForeground(true));
}

test("lists the events newest first", async () => {
  await renderTaskDetail({ status: "rejected" });
  expect(getTexts(/ (created|started|added|submitted|rejected)\b/)).toEqual([
    "Farah Siddiqui rejected",
    "Priya Sharma submitted",
    "Priya Sharma added Certificate.pdf",
    "Priya Sharma started",
    "Meera Nair created the task",
  ]);
});

test("keeps the server's order when the timestamps disagree with it", async () => {
  await deliverEvents(await renderTaskDetail(), [
    { comment: "Note 1", at: "2028-01-07T12:00:00Z" },
    { comment: "Note 2" },
  ]);
  expect(getTexts(/^Note /)).toEqual(["Note 2", "Note 1"]);
});

test("lists offline comments first, marked as waiting", async () => {
  const { device } = await renderTaskDetail();
  await sendComment("Note 1");
  await setOffline(device, true);
  await sendComment("Note 2");
  await sendComment("Note 3");
  expect(getTexts(/^(Note .|Waiting to sync)$/)).toEqual([
    "Waiting to sync",
    "Note 3",
    "Waiting to sync",
    "Note 2",
    "Note 1",
  ]);
});

test("shows the overwritten value of a conflict", async () => {
  const changes = [{ field: "dueDate", oldValue: "2027-01-14", newValue: "2027-01-21" }];
  await deliverEvents(await renderTaskDetail(), [{ eventType: "conflict", changes }]);
  expect(screen.getByText("Overwritten: Thu 14 Jan 2027")).toBeOnTheScreen();
});

test("shows a change of assignee by name", async () => {
  const { team, task } = await renderTaskDetail({ role: "owner" });
  await applyChange(() =>
    team.owner.request("PATCH", `/tasks/${task.id}`, { assigneeId: team.consultant.id }),
  );
  expect(screen.getByText("Was: Priya Sharma")).toBeOnTheScreen();
});

test("shows the client time of an event that synced late", async () => {
  await deliverEvents(await renderTaskDetail(), [{ clientTime: "2027-01-05T12:00:00Z" }]);
  expect(screen.getByText(/^Done offline on [56] Jan/)).toBeOnTheScreen();
});

test("keeps the name of a removed person", async () => {
  const { team } = await renderTaskDetail({ status: "rejected" });
  await applyChange(() =>
    team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.auditor.id}`),
  );
  expect(screen.getByText(/^Farah Siddiqui rejected/)).toBeOnTheScreen();
});

test("renders only the visible part of 2,000 events", async () => {
  const events = Array.from({ length: 2000 }, (_, index) => ({ comment: `Note ${index + 1}` }));
  await deliverEvents(await renderTaskDetail(), events);
  const notes = getTexts(/^Note /);
  expect(notes).toContain("Note 2000");
  expect(notes.length).toBeLessThan(100);
});
