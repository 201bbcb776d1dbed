import { createOrganisation } from "../../dev/stack/apiSetup";
import { createFakeServices } from "../support/fakeServices";
import { seedTeam } from "../support/seed";
import { startApp, waitUntilIdle } from "../support/startApp";

const DRAFT = { changes: { minutes: "Scope agreed." }, baseValues: { minutes: "" } };
const FORMAT_1_VALUE =
  '{"formatVersion":1,"changes":{"minutes":"Scope agreed."},"baseValues":{"minutes":""}}';

let team;
let device;
let storage;
let app;

const getDraftKey = () => `drafts/${team.auditor.id}/${team.orgId}/meeting/1`;
const openDraft = () => app.actions.openDraft("meeting/1");
const readStoredValue = () => storage.getItem(getDraftKey());

async function startAppAs(account) {
  await app?.stop();
  await device.storeSession(account);
  app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
}

async function enterBackground() {
  device.setForeground(false);
  await waitUntilIdle();
}

async function storeDraft(draft = DRAFT) {
  openDraft().set(draft);
  await enterBackground();
}

beforeEach(async () => {
  team = await seedTeam();
  device = createFakeServices(team.api);
  ({ storage } = device.services);
  await startAppAs(team.auditor);
});

afterEach(() => jest.useRealTimers());

test("a draft is written after a delay", async () => {
  jest.useFakeTimers();
  openDraft().set(DRAFT);
  await jest.runOnlyPendingTimersAsync();
  expect(await readStoredValue()).toBe(FORMAT_1_VALUE);
});

test("a draft is written when the app enters the background", async () => {
  await storeDraft();
  expect(await readStoredValue()).toBe(FORMAT_1_VALUE);
});

test("a stored draft of format 1 is read", async () => {
  await storage.setItem(getDraftKey(), FORMAT_1_VALUE);
  await startAppAs(team.auditor);
  expect(openDraft().get()).toMatchObject(DRAFT);
});

test.each([
  ["invalid JSON", "{"],
  ["another format version", JSON.stringify({ ...DRAFT, formatVersion: 2 })],
])("a stored draft with %s is ignored", async (_name, value) => {
  await storage.setItem(getDraftKey(), value);
  await startAppAs(team.auditor);
  expect(openDraft().get()).toBeUndefined();
});

test("a write in flight does not bring back a removed draft", async () => {
  const { setItem } = storage;
  let completeWrite;
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => (completeWrite = resolve));
    await setItem(key, value);
  });
  await storeDraft();

  openDraft().remove();
  completeWrite();
  await waitUntilIdle();

  expect(await readStoredValue()).toBeNull();
});

test("a failed write is repeated by the next flush", async () => {
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("ENOSPC"));
  await storeDraft();
  await enterBackground();
  expect(await readStoredValue()).toBe(FORMAT_1_VALUE);
});

test("a draft that Android could not read back leaves the previous value", async () => {
  await storeDraft();
  await storeDraft({ ...DRAFT, changes: { minutes: "क".repeat(700_000) } });
  expect(await readStoredValue()).toBe(FORMAT_1_VALUE);
});

test("another user of the device does not get the draft", async () => {
  await storeDraft();
  await startAppAs(team.owner);
  expect(openDraft().get()).toBeUndefined();
});

test("another organisation does not get the draft", async () => {
  await storeDraft();
  const { id } = await createOrganisation(team.auditor, { name: "Second Lab" });
  await app.actions.openOrganisation(id);
  expect(openDraft().get()).toBeUndefined();
});

test.each([
  ["clearing the cache", () => app.actions.clearDownloads()],
  ["signing out", () => app.auth.actions.signOut()],
  ["refreshing the organisations", () => app.actions.refreshOrganisations()],
])("%s keeps the draft", async (_name, runAction) => {
  await storeDraft();
  await runAction();
  await waitUntilIdle();
  expect(await readStoredValue()).toBe(FORMAT_1_VALUE);
});

async function removeMembership() {
  await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.auditor.id}`);
  await app.actions.refreshOrganisations();
}

test.each([
  ["deleting the account", () => app.auth.actions.deleteAccount()],
  ["leaving the organisation", () => app.actions.leaveOrganisation()],
  ["removal from the organisation", removeMembership],
])("%s erases the draft and its pending write", async (_name, runAction) => {
  await storeDraft();
  openDraft().set({ ...DRAFT, changes: { minutes: "Scope agreed, twice." } });
  await runAction();
  await enterBackground();
  expect(await readStoredValue()).toBeNull();
});
