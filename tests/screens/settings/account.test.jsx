import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../support/fakeServices";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTask, seedTeam } from "../../support/seed";
import { openTask, sendComment, setOffline } from "../../support/taskScreens";

const NEW_PASSWORD = "another long phrase";
let team;

beforeEach(async () => {
  team = await seedTeam();
});

async function openSettings(role = "member") {
  const app = await renderApp(team, { role });
  await pressButton("Settings");
  return app;
}

function logIn(email, password) {
  return team.api.createRequester()("POST", "/auth/login", { email, password });
}

describe("the password", () => {
  async function changePassword(currentPassword) {
    await openSettings();
    await pressButton(/Change password/);
    await enterText("Current password", currentPassword);
    await enterText("New password", NEW_PASSWORD);
    await pressButton("Save");
  }

  test("changes with the current one", async () => {
    await changePassword(team.member.password);
    await expect(logIn(team.member.email, NEW_PASSWORD)).resolves.toHaveProperty("token");
  });

  test("keeps the input when the current one is wrong", async () => {
    await changePassword("not the password");
    expect(
      screen.getByText("That isn't your current password. Check it and try again."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue(NEW_PASSWORD);
  });

  test("is set without a current one for an account created by code", async () => {
    const email = "new@example.com";
    const request = team.api.createRequester();
    await request("POST", "/auth/code", { email });
    const { token } = await request("POST", "/auth/verify", {
      email,
      code: team.api.getCode(email),
    });
    const user = await team.api.createRequester(token)("PATCH", "/me", { displayName: "Ravi" });
    const device = createFakeServices(team.api);
    await device.storeCredentials({ token, user });

    await renderApp({ api: team.api }, { device });
    await pressButton("Settings");
    await pressButton(/Set a password/);
    await enterText("New password", NEW_PASSWORD);
    await pressButton("Save");
    expect(screen.getByRole("button", { name: /Change password/ })).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  async function deleteAccount(role, confirmation = "Delete") {
    await openSettings(role);
    await pressButton(/Delete account/);
    await enterText(/to confirm/, confirmation);
    await pressButton("Delete");
  }

  test("ends at sign-in, with a confirmation", async () => {
    await deleteAccount("member");
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
    expect(await screen.findByText("Your account was deleted.")).toBeOnTheScreen();
  });

  test("requires the confirmation text", async () => {
    await deleteAccount("member", "");
    expect(screen.getByText("Type the word delete.")).toBeOnTheScreen();
  });

  test("names the organisations of an only Owner", async () => {
    await deleteAccount("owner");
    expect(screen.getByRole("heading", { name: "You're the only Owner" })).toBeOnTheScreen();
    expect(screen.getByText("City Lab")).toBeOnTheScreen();
  });

  test("warns that unsent work is erased", async () => {
    const task = await seedTask(team);
    const { device } = await renderApp(team, { role: "member" });
    await setOffline(device, true);
    await openTask(task, "member");
    await sendComment("Done");
    await pressButton("Back");
    await pressButton("Settings");
    await pressButton(/Delete account/);
    expect(screen.getByText("1 change not sent yet")).toBeOnTheScreen();
  });
});

describe("the cache", () => {
  test("shows its size", async () => {
    await openSettings();
    expect(screen.getByText(/^Cache: \d+ KB$/)).toBeOnTheScreen();
  });

  test("shows the chosen limit", async () => {
    await openSettings();
    await pressButton(/Cache limit/);
    await pressControl("radio", "50 MB");
    await pressButton("Save");
    expect(screen.getByText("Up to 50 MB of files")).toBeOnTheScreen();
  });

  async function openClearDialogOffline() {
    const { device } = await openSettings();
    await setOffline(device, true);
    await pressButton(/Clear cache/);
    return device;
  }

  test("warns before it is cleared offline", async () => {
    await openClearDialogOffline();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test("is pulled again on reconnection after an offline clear", async () => {
    const device = await openClearDialogOffline();
    await pressButton("Clear");
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    await applyChange(() => device.setOffline(false));
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });
});
