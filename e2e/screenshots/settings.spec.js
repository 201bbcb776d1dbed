import { fillField, getButton, getRow, getText, pressDialogButton } from "../support/controls";
import { setNotificationPermission, setOffline } from "../support/device";
import { createUnconfirmedAccount } from "./support/accounts";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_ORGANISATION_NAME } from "./support/longNames";

async function captureDialog(page, rowName, name, dismissLabel = "Cancel") {
  await getRow(page, rowName).click();
  await capture(page.getByRole("dialog"), name);
  await pressDialogButton(page, dismissLabel);
}

test("an Owner's settings and dialogs", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.owner);
  await setNotificationPermission(page, "default");
  await getButton(page, "Settings").click();
  await capture(getButton(page, "Turn on reminders"), "owner");
  await setNotificationPermission(page, "denied");
  await capture(getButton(page, "Open phone settings"), "reminders-denied");
  await capture(getRow(page, "Delete account"), "end");

  await captureDialog(page, "Edit your name", "name");
  await captureDialog(page, "Leave organisation", "leave-only-owner", "Not now");
  await captureDialog(page, "Cache limit", "cache-limit");
  await captureDialog(page, "Change password", "password");
  await captureDialog(page, "Sign out", "sign-out");

  await getRow(page, "Delete account").click();
  await fillField(page, "Type “delete” to confirm", "delete");
  await pressDialogButton(page, "Delete");
  await capture(getText(page, "You're the only Owner"), "delete-account-refused");
});

test("offline, with unsent work", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.owner);
  await getText(page, "Get started").waitFor();
  await getButton(page, "Settings").click();
  await setOffline(page, true);
  await getRow(page, "Edit organisation").click();
  await fillField(page, "Name", HINDI_ORGANISATION_NAME);
  await getButton(page, "Save changes").click();
  await capture(page.getByRole("heading", { name: HINDI_ORGANISATION_NAME }), "waiting");

  await captureDialog(page, "Clear cache", "clear-cache-offline");
  await captureDialog(page, "Sign out", "sign-out-unsent");
  await captureDialog(page, "Delete account", "delete-account-unsent");

  await getRow(page, "Delete organisation").click();
  await pressDialogButton(page, "Delete");
  await capture(page.getByText("That isn't the organisation's name."), "delete-organisation");
});

test.describe("on Android", () => {
  test.use({ userAgent: "Mozilla/5.0 (Linux; Android 15)" });

  test("an unconfirmed account, with the exact-alarm row", async ({ stack, openDevice }) => {
    const page = await openDevice(await createUnconfirmedAccount(stack));
    await setNotificationPermission(page, "granted");
    await getButton(page, "Settings").click();
    await capture(getRow(page, "Reminders arriving late?"), "exact-alarms");
  });
});
