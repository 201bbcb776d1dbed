import { createFakeApi } from "../../../dev/fake-api";
import { selectRecords } from "../../../src/store/selectors/records";
import { selectUnsentChanges } from "../../../src/store/selectors/sync";
import { createFakeServices } from "../../support/fakeServices";
import { seedTask, seedTeam } from "../../support/seed";
import { startApp, waitUntilIdle } from "../../support/startApp";

// Importing this module installs fake timers: each test starts at 17:30 in Kolkata.
export const START_INSTANT = "2027-01-10T12:00:00.000Z";
const KOLKATA_OFFSET_MINUTES = 330;

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse(START_INSTANT),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});

export async function advanceTime(durationMs) {
  await waitUntilIdle();
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

export function createErrorResponse(status, code, headers = {}) {
  return { status, data: { code, message: `code=${code}` }, headers };
}

export const isWrite = ({ method }) => method !== "GET";
export const isUploadRequest = ({ path }) => path.endsWith("/evidence");
export const isPullRequest = ({ path }) => path.endsWith("/changes");

/** The app, signed in with `role` and showing an organisation with two of the member's tasks. */
export async function startScenario({ role = "owner", serviceOverrides } = {}) {
  const api = createFakeApi({ utcOffsetMinutes: KOLKATA_OFFSET_MINUTES });
  const team = await seedTeam({ api });
  const device = createFakeServices(api, serviceOverrides);
  let app;

  const scenario = {
    team,
    device,
    task: await seedTask(team, { title: "First task" }),
    otherTask: await seedTask(team, { title: "Second task" }),

    get auth() {
      return app.auth;
    },
    get actions() {
      return app.actions;
    },
    getState: () => app.getState(),
    getRecords: () => selectRecords(app.getState()),
    getServerRecords: () => api.getRecords(team.orgId),
    listChanges: () => selectUnsentChanges(app.getState()),
    listNotices: () => app.getState().notices.map(({ message }) => message),
    listServerComments: () =>
      [...api.getRecords(team.orgId).taskEvents.values()].flatMap(({ comment }) => comment ?? []),
    listServerFileNames: () =>
      [...api.getRecords(team.orgId).evidence.values()].map(({ fileName }) => fileName),
    countRequests: (predicate) => device.requests.filter(predicate).length,

    addPhoto: (taskId, fileName) =>
      app.actions.addEvidence(taskId, device.createPickedFile({ fileName })),

    async setOffline(isOffline) {
      device.setOffline(isOffline);
      await waitUntilIdle();
    },
    async restart() {
      await app?.stop();
      app = await startApp(device);
    },
    async signIn({ email, password }) {
      await app.auth.actions.signInWithPassword({ email, password });
      await waitUntilIdle();
    },
    async openOrganisation(orgId) {
      await app.actions.openOrganisation(orgId);
      await waitUntilIdle();
    },

    /** Answers the matching requests with `handler(request, send)`. */
    interceptMatching(predicate, handler) {
      device.intercept((request, send) => (predicate(request) ? handler(request, send) : send()));
    },
    /** Holds the matching requests, or only their responses, until `release` or an abort. */
    holdMatching(predicate, { isSentFirst = false } = {}) {
      let resolveHold;
      const hold = new Promise((resolve) => (resolveHold = resolve));
      scenario.interceptMatching(predicate, async ({ config }, send) => {
        const response = isSentFirst ? await send() : null;
        await new Promise((resolve, reject) => {
          hold.then(resolve);
          config.signal.addEventListener("abort", () => reject(new Error("Aborted")));
        });
        return response ?? send();
      });
      return async function release() {
        device.intercept(null);
        resolveHold();
        await waitUntilIdle();
      };
    },
  };

  await device.storeSession(team[role]);
  await scenario.restart();
  await scenario.openOrganisation(team.orgId);
  return scenario;
}
