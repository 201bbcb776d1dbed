import { addDays, format, subDays } from "date-fns";

import { createTask, submitTask, transitionTask } from "../../dev/stack/apiSetup";
import { selectRecords } from "../../src/store/selectors/records";
import { selectUnsentChanges } from "../../src/store/selectors/sync";
import { reconnectDevices, setUpTeam } from "./support/team";

const team = setUpTeam();

const createMemberTask = () => createTask(team.owner, team.orgId, { assigneeId: team.member.id });
const getServerTask = (id) => team.owner.request("GET", `/tasks/${id}`);
const getRecords = (device) => selectRecords(device.getState());
const listErrorCodes = (device) =>
  selectUnsentChanges(device.getState()).map(({ errorCode }) => errorCode);

/** Runs `callback` while `Date.now` is `offsetMs` ahead. The server's clock is unaffected. */
async function runWithClockOffset(offsetMs, callback) {
  const getRealNow = Date.now;
  const spy = jest.spyOn(Date, "now").mockImplementation(() => getRealNow() + offsetMs);
  return callback().finally(() => spy.mockRestore());
}

test("offline edits to different fields are both kept", async () => {
  const { id } = await createMemberTask();
  const first = await team.openOfflineDevice(team.owner);
  const second = await team.openOfflineDevice(team.consultant);
  await first.actions.updateTask(id, { title: "First title" });
  await second.actions.updateTask(id, { priority: "high" });

  await reconnectDevices(first, second);

  expect(getRecords(second).tasks.get(id)).toMatchObject({
    title: "First title",
    priority: "high",
  });
});

test("of two edits to one field the later wins, and history shows the other", async () => {
  const { id } = await createMemberTask();
  const first = await team.openOfflineDevice(team.owner);
  const second = await team.openOfflineDevice(team.consultant);
  await first.actions.updateTask(id, { title: "First title" });
  await second.actions.updateTask(id, { title: "Second title" });

  await reconnectDevices(first, second, first);

  const { tasks, taskEvents } = getRecords(first);
  expect(tasks.get(id).title).toBe("Second title");
  expect(
    [...taskEvents.values()].filter(({ eventType }) => eventType === "conflict"),
  ).toMatchObject([
    { changes: [{ field: "title", oldValue: "First title", newValue: "Second title" }] },
  ]);
});

test("an offline edit of a deleted task leaves it deleted and tells the user", async () => {
  const { id } = await createMemberTask();
  const device = await team.openOfflineDevice(team.consultant);
  await device.actions.updateTask(id, { title: "Too late" });
  await team.owner.request("DELETE", `/tasks/${id}`);

  await reconnectDevices(device);

  expect(getRecords(device).tasks.has(id)).toBe(false);
  expect(device.getState().notices).toMatchObject([{ message: expect.stringMatching(/deleted/) }]);
});

test("of two different reviews one applies, and the other reviewer is told", async () => {
  const { id, submissionEventId } = await submitTask(team.member, await createMemberTask());
  const first = await team.openOfflineDevice(team.consultant);
  const second = await team.openOfflineDevice(team.auditor);
  await first.actions.reviewTask(id, { toStatus: "accepted", submissionEventId });
  await second.actions.reviewTask(id, { toStatus: "rejected", comment: "No", submissionEventId });

  await reconnectDevices(first, second);

  expect(getRecords(second).tasks.get(id).status).toBe("accepted");
  expect(listErrorCodes(second)).toEqual(["invalid_transition"]);
});

test("an offline acceptance is refused after a rejection and a new submission", async () => {
  const task = await submitTask(team.member, await createMemberTask());
  const { id, submissionEventId } = task;
  const device = await team.openOfflineDevice(team.consultant);
  await device.actions.reviewTask(id, { toStatus: "accepted", submissionEventId });
  await transitionTask(team.auditor, task, "rejected", "Expired");
  await transitionTask(team.member, task, "submitted");

  await reconnectDevices(device);

  expect((await getServerTask(id)).status).toBe("submitted");
  expect(listErrorCodes(device)).toEqual(["submission_changed"]);
});

test("an upload whose response is lost is stored once, and the queue continues", async () => {
  const { id } = await createMemberTask();
  const device = await team.openOfflineDevice(team.member);
  await device.actions.addEvidence(id, await device.createPickedFile("Certificate"));
  await device.actions.submitTask(id);
  device.interceptRequest = async (send, { method }) => {
    const response = await send();
    if (method === "get") return response;
    device.interceptRequest = (sendLater) => sendLater();
    throw new Error("The response was dropped");
  };

  await reconnectDevices(device);

  expect(await getServerTask(id)).toMatchObject({
    status: "submitted",
    evidence: [{ fileName: "Certificate.pdf" }],
  });
});

test("a task due today, created offline and sent tomorrow, is created", async () => {
  const device = await team.openOfflineDevice(team.owner);
  const yesterday = subDays(new Date(), 1);
  const id = await runWithClockOffset(yesterday - Date.now(), async () => {
    await device.restart();
    await device.actions.syncNow();
    const dueDate = device.getState().today;
    return device.actions.createTask({ title: "Fire drill", assigneeId: team.member.id, dueDate });
  });

  await reconnectDevices(device);

  expect((await getServerTask(id)).dueDate).toBe(format(yesterday, "yyyy-MM-dd"));
});

test.each([365, -365])(
  "a clock that is %i days off still creates a task due today",
  async (days) => {
    const dueDate = format(new Date(), "yyyy-MM-dd");

    const id = await runWithClockOffset(addDays(new Date(), days) - Date.now(), async () => {
      const device = await team.openDevice(team.owner);
      const values = { title: "Fire drill", assigneeId: team.member.id, dueDate };
      const taskId = await device.actions.createTask(values);
      await device.synchronise();
      return taskId;
    });

    expect((await getServerTask(id)).dueDate).toBe(dueDate);
  },
);

test("history keeps the server's order when a device's clock is a year behind", async () => {
  const { id } = await createMemberTask();
  const device = await team.openOfflineDevice(team.member);
  await runWithClockOffset(subDays(new Date(), 365) - Date.now(), () =>
    device.actions.addComment(id, "Arrives second"),
  );
  await team.owner.request("POST", `/tasks/${id}/comments`, { comment: "Arrives first" });

  await reconnectDevices(device);

  const events = [...getRecords(device).taskEvents.values()];
  events.sort((first, second) => first.sequence - second.sequence);
  expect(events.map(({ comment }) => comment)).toEqual([null, "Arrives first", "Arrives second"]);
});
