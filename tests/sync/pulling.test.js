import { millisecondsInHour } from "date-fns/constants";

import { selectDashboard } from "../../src/store/selectors/progress";
import { selectLoadState, selectSyncStatus } from "../../src/store/selectors/sync";
import { seedTask } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";
import { advanceTime, isPullRequest, START_INSTANT, startScenario } from "./support/scenario";

let scenario;
let device;
let team;

beforeEach(async () => {
  scenario = await startScenario();
  ({ device, team } = scenario);
});

const getTitle = () => scenario.getRecords().tasks.get(scenario.task.id).title;

async function renameOnServer(title) {
  await team.consultant.request("PATCH", `/tasks/${scenario.task.id}`, { title });
  await waitUntilIdle();
}

/** Opens a new stream through `fetch`, and returns the times of the connection attempts. */
async function reconnectStreamWith(fetch) {
  const attemptTimesMs = [];
  jest.spyOn(device.services, "fetch").mockImplementation((...args) => {
    attemptTimesMs.push(Date.now());
    return fetch(...args);
  });
  device.setForeground(true);
  await waitUntilIdle();
  return attemptTimesMs;
}

const fetchSilentStream = async (_url, { signal }) =>
  new Response(
    new ReadableStream({
      start: (controller) => signal.addEventListener("abort", () => controller.error()),
    }),
  );

test("a colleague's change arrives through the event stream", async () => {
  await renameOnServer("Renamed");

  expect(getTitle()).toBe("Renamed");
});

test("reconnecting pulls, even when the stream stays silent", async () => {
  await reconnectStreamWith(fetchSilentStream);
  await scenario.setOffline(true);
  await renameOnServer("Renamed");

  await scenario.setOffline(false);

  expect(getTitle()).toBe("Renamed");
});

test("a change made while the app is in the background is pulled on foreground", async () => {
  device.setForeground(false);
  await renameOnServer("Renamed");
  expect(getTitle()).toBe("First task");

  await reconnectStreamWith(fetchSilentStream);

  expect(getTitle()).toBe("Renamed");
});

test("a write that commits during a pull arrives in the next pull", async () => {
  const release = scenario.holdMatching(isPullRequest, { isSentFirst: true });
  await renameOnServer("Before the snapshot");
  await renameOnServer("During the pull");

  await release();

  expect(getTitle()).toBe("During the pull");
});

test("the pages of a pull reach the screen together", async () => {
  let release;
  scenario.interceptMatching(isPullRequest, async (_request, send) => {
    const response = await send();
    release = scenario.holdMatching(isPullRequest);
    return { ...response, data: { ...JSON.parse(response.data), hasMore: true } };
  });
  await renameOnServer("On the first page");
  expect(getTitle()).toBe("First task");

  await release();

  expect(getTitle()).toBe("On the first page");
});

test("a failed stream reconnects after delays that double up to 30 s", async () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(1);
  const attemptTimesMs = await reconnectStreamWith(() => Promise.reject(new Error("Refused")));

  await advanceTime(100_000);

  random.mockRestore();
  const delays = attemptTimesMs.slice(1).map((ms, index) => (ms - attemptTimesMs[index]) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test("a stream that misses two pings is replaced", async () => {
  const attemptTimesMs = await reconnectStreamWith(fetchSilentStream);

  await advanceTime(36_000);

  expect(attemptTimesMs).toHaveLength(2);
});

test("a stream that receives pings stays open", async () => {
  const attemptTimesMs = await reconnectStreamWith(device.services.fetch);

  await advanceTime(millisecondsInHour);

  expect(attemptTimesMs).toHaveLength(1);
});

test("a task becomes overdue at the organisation's midnight, offline and without a write", async () => {
  await seedTask(team, { dueDate: "2027-01-10" });
  await waitUntilIdle();
  await scenario.setOffline(true);
  await advanceTime(Date.parse("2027-01-10T23:59:59+05:30") - Date.now());
  expect(selectDashboard(scenario.getState()).overdueCount).toBe(0);

  await advanceTime(1000);

  expect(selectDashboard(scenario.getState()).overdueCount).toBe(1);
});

test("a cold start without a network opens the last organisation from the cache", async () => {
  await scenario.setOffline(true);
  await advanceTime(60_000);

  await scenario.restart();

  expect(scenario.getRecords()).toEqual(scenario.getServerRecords());
  expect(selectSyncStatus(scenario.getState())).toMatchObject({
    isOnline: false,
    lastSyncedAt: START_INSTANT,
  });
});

test("a first pull that fails shows an error, and is tried again", async () => {
  await scenario.auth.actions.signOut();
  await scenario.signIn(team.owner);
  scenario.interceptMatching(isPullRequest, () => Promise.reject(new Error("Dropped")));
  await scenario.openOrganisation(team.orgId);
  expect(selectLoadState(scenario.getState()).status).toBe("error");

  device.intercept(null);
  await advanceTime(30_000);

  expect(selectLoadState(scenario.getState()).status).toBe("ready");
});
