import { waitUntilIdle } from "../support/startApp";
import { isPullRequest, startScenario } from "../sync/support/scenario";

let scenario;
let team;
let services;

beforeEach(async () => {
  scenario = await startScenario({ role: "member" });
  team = scenario.team;
  services = scenario.device.services;
});

const isDeletion = ({ method, path }) => method === "DELETE" && path === "/me";
const listKeys = () => services.storage.getAllKeys();

async function uploadPhoto() {
  await scenario.addPhoto(scenario.task.id);
  await waitUntilIdle();
}

describe("the cache", () => {
  test("is measured as records and files", async () => {
    await uploadPhoto();
    const { recordBytes, fileBytes } = await scenario.actions.measureCache();
    expect(recordBytes).toBeGreaterThan(0);
    expect(fileBytes).toBe(2048);
  });

  test("a lower limit removes files at once", async () => {
    await uploadPhoto();
    await uploadPhoto();
    await scenario.actions.setFileCacheLimit(3000);
    expect((await scenario.actions.measureCache()).fileBytes).toBe(2048);
  });

  test("the limit outlives a sign-out", async () => {
    await scenario.actions.setFileCacheLimit(3000);
    await scenario.auth.actions.signOut();
    await scenario.signIn(team.member);
    expect(scenario.getState().preferences.fileCacheLimitBytes).toBe(3000);
  });

  test("a limit that cannot be stored is refused", async () => {
    const { preferences } = scenario.getState();
    jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("ENOSPC"));
    await expect(scenario.actions.setFileCacheLimit(3000)).rejects.toMatchObject({
      code: "storage_full",
    });
    expect(scenario.getState().preferences).toBe(preferences);
  });

  test("clearing removes the files", async () => {
    await uploadPhoto();
    await scenario.actions.clearDownloads();
    expect((await scenario.actions.measureCache()).fileBytes).toBe(0);
  });

  test("clearing pulls the open organisation from the start", async () => {
    await scenario.actions.clearDownloads();
    await waitUntilIdle();
    const pulls = scenario.device.requests.filter(isPullRequest);
    expect(pulls.some(({ config }, index) => index > 0 && !config.params.cursor)).toBe(true);
    expect(scenario.getRecords().tasks.size).toBe(2);
  });

  test("clearing offline leaves no records but keeps the reminders", async () => {
    await scenario.setOffline(true);
    await scenario.actions.clearDownloads();
    await scenario.restart();
    expect(scenario.getRecords().tasks.size).toBe(0);
    expect(scenario.device.notifications.listScheduled()).toHaveLength(2);
  });

  test("clearing keeps unsent work", async () => {
    await scenario.setOffline(true);
    await scenario.addPhoto(scenario.task.id, "fridge.jpg");
    await scenario.actions.clearDownloads();
    await scenario.restart();
    await scenario.setOffline(false);
    expect(scenario.listServerFileNames()).toEqual(["fridge.jpg"]);
  });
});

describe("deleting the account", () => {
  async function queueBlockedPhoto() {
    scenario.holdMatching(({ path }) => path.endsWith("/evidence"));
    await scenario.addPhoto(scenario.task.id);
  }

  test("leaves nothing on the device", async () => {
    await scenario.actions.updatePreferences({ remindsOfMeetings: false });
    await uploadPhoto();
    await queueBlockedPhoto();
    await scenario.auth.actions.deleteAccount();
    await waitUntilIdle();
    expect([
      ...(await listKeys()),
      ...(await services.queuedFiles.listFiles(team.member.id)),
      ...(await services.cachedFiles.listFiles(team.member.id)),
      ...scenario.device.notifications.listScheduled(),
    ]).toEqual([]);
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test("is not reported as an expired session", async () => {
    await scenario.auth.actions.deleteAccount();
    await waitUntilIdle();
    expect(scenario.auth.store.getState()).toMatchObject({
      status: "signedOut",
      expiredSessionEmail: null,
    });
  });

  test("keeps another user's unsent work", async () => {
    await queueBlockedPhoto();
    await scenario.auth.actions.signOut();
    const memberKeys = await listKeys();
    await scenario.signIn(team.auditor);
    await scenario.auth.actions.deleteAccount();
    expect(await listKeys()).toEqual(memberKeys);
  });

  test("clears the device when only the response was lost", async () => {
    scenario.interceptMatching(isDeletion, async (request, send) => {
      await send();
      throw new Error("The response was lost");
    });
    await scenario.auth.actions.deleteAccount().catch(() => {});
    await waitUntilIdle();
    expect(await listKeys()).toEqual([]);
  });

  test("offline is refused, and a later expiry keeps unsent work", async () => {
    await scenario.setOffline(true);
    await scenario.actions.addComment(scenario.task.id, "Done");
    await expect(scenario.auth.actions.deleteAccount()).rejects.toMatchObject({
      code: "network_error",
    });
    scenario.device.setSwitches({ refusalStatus: 401, isOffline: false });
    await waitUntilIdle();
    expect(await listKeys()).toContainEqual(expect.stringMatching(/^queue\//));
  });
});
