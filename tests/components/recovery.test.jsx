import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../support/fakeServices";
import { enterText, openTab, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../support/seed";
import { startApp, waitUntilIdle } from "../support/startApp";

let team;
let device;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  team = await seedTeam();
  await seedStandard(team);
  device = createFakeServices(team.api);
});

afterEach(() => console.error.mockRestore());

const queryHeading = (name) => screen.queryByRole("heading", { name });

/** Replaces the string `text` in every response with an object, which React cannot render. */
function corruptResponses(text) {
  device.intercept(async (request, send) => {
    const response = await send();
    const json = typeof response.data === "string" ? response.data : JSON.stringify(response.data);
    if (!json?.includes(`"${text}"`)) return response;
    const corruptJson = json.replaceAll(`"${text}"`, "{}");
    const data = typeof response.data === "string" ? corruptJson : JSON.parse(corruptJson);
    return { ...response, data };
  });
}

/** Launches with a cached standard that the Dashboard cannot render, and a correct server. */
async function launchWithCorruptCache(prepareQueue) {
  corruptResponses("Quality manual");
  await device.storeSession(team.owner);
  const app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
  device.intercept(null);
  await prepareQueue?.(app.actions);
  await app.stop();
  await renderApp(team, { role: "owner", device });
}

async function launchOfflineWithUnsentTitle() {
  const task = await seedTask(team);
  await launchWithCorruptCache(async (actions) => {
    device.setOffline(true);
    await actions.updateTask(task.id, { title: "Calibrate the balances" }, task);
  });
  return () => team.api.getRecords(team.orgId).tasks.get(task.id).title;
}

test("an error in the first screen replaces the splash screen with the recovery screen", async () => {
  const hideSplashScreen = jest.spyOn(device.services, "hideSplashScreen");
  corruptResponses("City Lab");
  await renderApp(team, { role: "owner", device });
  expect(queryHeading("Something went wrong")).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test("the recovery screen counts the unsent changes", async () => {
  await launchOfflineWithUnsentTitle();
  expect(screen.getByText("1 unsent change is safe")).toBeOnTheScreen();
});

test("the queue keeps sending behind the recovery screen", async () => {
  const getServerTitle = await launchOfflineWithUnsentTitle();
  await applyChange(() => device.setOffline(false));
  expect(getServerTitle()).toBe("Calibrate the balances");
});

test("Go to Organisations keeps the unsent changes", async () => {
  const getServerTitle = await launchOfflineWithUnsentTitle();
  await pressButton("Go to Organisations");
  await applyChange(() => device.setOffline(false));
  expect(getServerTitle()).toBe("Calibrate the balances");
});

test("Go to Organisations makes the next opening pull the organisation again", async () => {
  await launchWithCorruptCache();
  await pressButton("Go to Organisations");
  await pressButton(/City Lab/);
  expect(screen.getByText("Quality manual")).toBeOnTheScreen();
});

test("Go to Organisations keeps the cache while offline", async () => {
  await launchWithCorruptCache(() => device.setOffline(true));
  const keys = await device.services.storage.getAllKeys();
  await pressButton("Go to Organisations");
  expect(await device.services.storage.getAllKeys()).toEqual(expect.arrayContaining(keys));
});

test("text typed before the error is restored when its form opens again", async () => {
  async function openTaskForm() {
    await openTab("Tasks");
    await pressButton("New task");
  }
  await renderApp(team, { role: "owner", device });
  await openTaskForm();
  await enterText("Title", "Calibrate the balances");
  corruptResponses("Safety manual");
  await applyChange(() => seedStandard(team, { title: "Safety manual" }));
  device.intercept(null);

  await pressButton("Go to Organisations");
  await pressButton(/City Lab/);
  await openTaskForm();

  expect(screen.getByDisplayValue("Calibrate the balances")).toBeOnTheScreen();
});

describe("when Organisations cannot be rendered", () => {
  beforeEach(async () => {
    corruptResponses("City Lab");
    await renderApp(team, { role: "owner", orgId: null, device });
  });

  test("Try again fetches the list again", async () => {
    device.intercept(null);
    await pressButton("Try again");
    expect(screen.getByText("City Lab")).toBeOnTheScreen();
  });

  test("Sign out leads to Sign in", async () => {
    await pressButton("Sign out");
    expect(queryHeading("Sign in")).toBeOnTheScreen();
  });
});
