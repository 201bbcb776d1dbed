import { selectSyncStatus } from "../../src/store/selectors/sync";
import { waitUntilIdle } from "../support/startApp";
import { createErrorResponse, isWrite, startScenario } from "../sync/support/scenario";

let scenario;
let team;

beforeEach(async () => {
  scenario = await startScenario({ role: "member" });
  ({ team } = scenario);
});

async function queueComment() {
  await scenario.setOffline(true);
  await scenario.actions.addComment(scenario.task.id, "Written offline");
}

describe("when the token expires with edits queued", () => {
  beforeEach(async () => {
    await queueComment();
    scenario.device.setSwitches({ refusalStatus: 401 });
    await scenario.setOffline(false);
    scenario.device.setSwitches({ refusalStatus: null });
  });

  test("the app returns to sign-in with that user's address", () => {
    expect(scenario.auth.store.getState()).toMatchObject({
      status: "signedOut",
      expiredSessionEmail: team.member.email,
    });
  });

  test("they are sent after the same user signs in", async () => {
    await scenario.signIn(team.member);

    expect(scenario.listServerComments()).toEqual(["Written offline"]);
  });

  test("another user neither sends nor sees them", async () => {
    await scenario.signIn(team.owner);

    expect(scenario.listServerComments()).toEqual([]);
    expect(scenario.listChanges()).toEqual([]);
  });
});

test("the count for the sign-out warning includes every unsent change", async () => {
  await queueComment();
  await scenario.addPhoto(scenario.task.id, "boiler.jpg");

  expect(selectSyncStatus(scenario.getState()).waitingCount).toBe(2);
});

test("signing out offline keeps unsent work for the user's next sign-in", async () => {
  await scenario.setOffline(true);
  await scenario.addPhoto(scenario.task.id, "boiler.jpg");
  await scenario.auth.actions.signOut();
  await scenario.setOffline(false);

  await scenario.signIn(team.member);

  expect(scenario.listServerFileNames()).toEqual(["boiler.jpg"]);
});

test("signing out without unsent work leaves nothing on the device", async () => {
  const { storage, tokenStorage, cachedFiles } = scenario.device.services;
  await scenario.addPhoto(scenario.task.id, "boiler.jpg");
  await waitUntilIdle();

  await scenario.auth.actions.signOut();
  await waitUntilIdle();

  expect(await storage.getAllKeys()).toEqual([]);
  expect(await cachedFiles.listFiles(team.member.id)).toEqual([]);
  expect(await tokenStorage.getToken()).toBeNull();
});

test("a 401 that arrives after sign-out does not reach the next account", async () => {
  let answerRequest;
  scenario.interceptMatching(isWrite, () => {
    scenario.device.intercept(null);
    return new Promise((resolve) => (answerRequest = resolve));
  });
  await scenario.actions.addComment(scenario.task.id, "In flight");
  await waitUntilIdle();
  await scenario.auth.actions.signOut();
  await scenario.signIn(team.owner);

  answerRequest(createErrorResponse(401, "unauthenticated"));
  await waitUntilIdle();

  expect(scenario.auth.store.getState().user.id).toBe(team.owner.id);
  expect(scenario.getState()).toMatchObject({ mutations: [], notices: [] });
});
