import { screen } from "@testing-library/react-native";

import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

afterEach(() => jest.useRealTimers());

async function openSettings(role = "owner") {
  const app = await renderApp(team, { role });
  await pressButton("Settings");
  return app;
}

async function renameOrganisation() {
  await pressButton(/Edit organisation/);
  await enterText("Name", "Metro Lab");
  await pressButton("Save changes");
}

test("changes the user's name", async () => {
  await openSettings();
  await pressButton(/Edit your name/);
  await enterText("Your name", "Meera Menon");
  await pressButton("Save");
  expect(screen.getByText("Meera Menon")).toBeOnTheScreen();
});

test("offers a Consultant neither editing nor deletion", async () => {
  await openSettings("consultant");
  expect(screen.queryByText(/(Edit|Delete) organisation/)).toBeNull();
});

describe("editing the organisation", () => {
  test("stores a time zone that was found by country", async () => {
    await openSettings();
    await pressButton(/Edit organisation/);
    await pressButton(/^Time zone/);
    await enterText("Find a city or country", "kenya");
    await pressControl("radio", /Nairobi/);
    await pressButton("Save changes");
    expect(team.api.getRecords(team.orgId).organisations.get(team.orgId).timeZone).toBe(
      "Africa/Nairobi",
    );
  });

  test("shows an offline edit at once", async () => {
    const { device } = await openSettings();
    await applyChange(() => device.setOffline(true));
    await renameOrganisation();
    expect(screen.getByRole("heading", { name: "Metro Lab" })).toBeOnTheScreen();
  });
});

describe("deleting the organisation", () => {
  async function submitDeletion(typedName) {
    await openSettings();
    await pressButton("Delete organisation");
    await enterText(/to confirm$/, typedName);
    await pressButton("Delete");
  }

  test("is refused with another name", async () => {
    await submitDeletion("City");
    expect(screen.getByText("That isn't the organisation's name.")).toBeOnTheScreen();
  });

  test("returns to an empty list", async () => {
    await submitDeletion("City Lab");
    expect(screen.getByText(/Create your first organisation/)).toBeOnTheScreen();
  });

  test("accepts a typographic apostrophe for a straight one", async () => {
    await team.owner.request("PATCH", `/orgs/${team.orgId}`, { name: "St Mary's" });
    await submitDeletion("St Mary’s");
    expect(screen.getByText(/Create your first organisation/)).toBeOnTheScreen();
  });
});

describe("leaving the organisation", () => {
  test("returns to an empty list", async () => {
    await openSettings("member");
    await pressButton("Leave organisation");
    await pressButton("Leave");
    expect(screen.getByText(/Create your first organisation/)).toBeOnTheScreen();
  });

  test("links the last Owner to Members instead", async () => {
    await openSettings();
    await pressButton("Leave organisation");
    await pressButton("Members");
    expect(screen.getByRole("heading", { name: "Members" })).toBeOnTheScreen();
  });
});

describe("signing out", () => {
  test("returns to Sign in", async () => {
    await openSettings();
    await pressButton("Sign out");
    await pressButton("Sign out");
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("warns with the count of unsent changes", async () => {
    const { device } = await openSettings();
    await applyChange(() => device.setOffline(true));
    await renameOrganisation();
    await pressButton("Sign out");
    expect(screen.getByText("1 change not sent yet")).toBeOnTheScreen();
  });
});

describe("the sync banner", () => {
  test("shows the last sync time when offline", async () => {
    const { device } = await openSettings();
    await applyChange(() => device.setOffline(true));
    expect(screen.getByText(/^Offline · Last synced .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  test("counts waiting changes when offline", async () => {
    const { device } = await openSettings();
    await applyChange(() => device.setOffline(true));
    await renameOrganisation();
    expect(screen.getByText("1 waiting")).toBeOnTheScreen();
  });

  test("stays hidden while a change is first being sent", async () => {
    const { device } = await openSettings();
    jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
    device.setSwitches({ isSlow: true });
    await renameOrganisation();
    expect(screen.getByText("1 unsent change")).toBeOnTheScreen();
    expect(screen.queryByText("1 waiting")).toBeNull();
  });

  test("counts refused changes", async () => {
    const { device } = await openSettings();
    device.setSwitches({ refusalStatus: 403 });
    await renameOrganisation();
    expect(screen.getByText("1 refused")).toBeOnTheScreen();
  });
});
