import { screen } from "@testing-library/react-native";

import { getAccountCacheKey } from "../../src/sync/storageKeys";
import { createFakeServices } from "../support/fakeServices";
import { pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/renderApp";
import { seedTask, seedTeam } from "../support/seed";
import { startApp, waitUntilIdle } from "../support/startApp";

let team;
let device;

beforeEach(async () => {
  team = await seedTeam();
  device = createFakeServices(team.api);
});

async function launchWithFailingService() {
  jest.spyOn(device.services.connectivity, "subscribe").mockImplementationOnce(() => {
    throw new Error("connectivity.subscribe failed");
  });
  await renderApp(team, { role: "owner", orgId: null, device });
}

test("a failed start replaces the splash screen with an error screen", async () => {
  const hideSplashScreen = jest.spyOn(device.services, "hideSplashScreen");
  await launchWithFailingService();
  expect(screen.getByText("Tickmark couldn't start.")).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test("Try again starts the session", async () => {
  await launchWithFailingService();
  await pressButton("Try again");
  expect(screen.getByText("City Lab")).toBeOnTheScreen();
});

test("Clear cache recovers from a malformed cache and keeps unsent changes", async () => {
  const task = await seedTask(team);
  await device.storeSession(team.owner);
  const app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
  device.setOffline(true);
  await app.actions.updateTask(task.id, { title: "Calibrate the balances" });
  await app.stop();
  const outOfRangeOffset = JSON.stringify({ clockOffsetMs: 1e20 });
  await device.services.storage.setItem(getAccountCacheKey(team.owner.id), outOfRangeOffset);
  await renderApp(team, { role: "owner", orgId: null, device });

  await pressButton("Clear cache");
  await applyChange(() => device.setOffline(false));

  expect(team.api.getRecords(team.orgId).tasks.get(task.id).title).toBe("Calibrate the balances");
});
