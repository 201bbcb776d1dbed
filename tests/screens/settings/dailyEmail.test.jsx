import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";

const getSwitch = () => screen.getByRole("switch", { name: /Daily email/ });

let team;
let device;

beforeEach(async () => {
  team = await seedTeam();
  ({ device } = await renderApp(team, { role: "member" }));
  await pressButton("Settings");
});

test("turning the daily email off is stored on the server", async () => {
  await pressControl("switch", /Daily email/);
  expect(getSwitch()).not.toBeChecked();
  expect(await team.member.request("GET", "/me")).toMatchObject({ digestEnabled: false });
});

test("the switch keeps the new value while the user is written to storage", async () => {
  let resolveWrite;
  const writePromise = new Promise((resolve) => (resolveWrite = resolve));
  jest.spyOn(device.services.storage, "setItem").mockReturnValue(writePromise);
  await pressControl("switch", /Daily email/);
  expect(getSwitch()).not.toBeChecked();
  await applyChange(resolveWrite);
});

test("offline, the switch stays on with an error", async () => {
  await applyChange(() => device.setOffline(true));
  await pressControl("switch", /Daily email/);
  expect(getSwitch()).toBeChecked();
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});
