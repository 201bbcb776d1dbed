import {
  addMember,
  createAccount,
  createOrganisation,
  inviteMember,
} from "../../dev/stack/apiSetup";
import {
  chooseOption,
  fillField,
  getButton,
  getRow,
  getText,
  pressDialogButton,
} from "../support/controls";
import { setOffline } from "../support/device";
import { openCityLab } from "../support/flows";
import { createUnconfirmedAccount } from "./support/accounts";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_NAME, createLongEmail } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

const chooseMenuItem = (page, name) => page.getByRole("menuitem", { name }).click();

async function openDialog(page, rowName, itemName) {
  await getButton(page, `Options for ${rowName}`).click();
  await chooseMenuItem(page, itemName);
  return page.getByRole("dialog");
}

test("the Owner's list and dialogs", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await getButton(page, "Members").click();
  await capture(getText(page, "Pending invites"), "owner");

  await capture(await openDialog(page, "new-nurse@example.com", "Revoke invite"), "revoke-invite");
  await pressDialogButton(page, "Cancel");
  await capture(await openDialog(page, "Meera Nair", "Leave organisation"), "only-owner");
  await pressDialogButton(page, "OK");

  await captureMenu(getButton(page, "Options for Arjun Rao"), "menu");
  await chooseMenuItem(page, "Change role");
  await chooseOption(page, /^Auditor/);
  await capture(page.getByText("Auditors can't be given tasks"), "change-role");
  await pressDialogButton(page, "Cancel");

  await openDialog(page, "Arjun Rao", "Reassign tasks");
  await pressDialogButton(page, "Reassign");
  await capture(getText(page, "Choose who does this."), "reassign-errors");
  await pressDialogButton(page, "Cancel");

  await setOffline(page, true);
  await openDialog(page, "Arjun Rao", "Remove");
  await pressDialogButton(page, "Remove");
  await capture(page.getByText("needs a connection"), "remove-offline");
});

test("the first load, and an Auditor's list", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.auditor);
  const restoreRequests = await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await getButton(page, "Members").click();
  await capture(page.getByRole("heading", { name: "Members" }), "first-load");

  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");

  await restoreRequests();
  await page.reload();
  await getButton(page, "Members").click();
  await capture(getText(page, "Pending invites"), "read-only");
  await capture(await openDialog(page, "Farah Siddiqui", "Leave organisation"), "leave");
});

test("a long list, and the invite form", async ({ stack, team, task, openDashboard }) => {
  const { owner, organisation } = team;
  const account = await createAccount(stack, { displayName: HINDI_NAME, email: createLongEmail() });
  await addMember(owner, organisation.id, account, "auditor");
  await owner.request("DELETE", `/orgs/${organisation.id}/members/${task.assigneeId}`);
  for (let index = 0; index < 7; index += 1) {
    await inviteMember(owner, organisation.id, createLongEmail(), "member");
  }
  const page = await openDashboard(owner);
  await getButton(page, "Members").click();
  await capture(getText(page, "Needs a new assignee"), "long-list");

  const searchField = page.getByPlaceholder("Find a name");
  await searchField.fill("auditor");
  await capture(getText(page, HINDI_NAME), "search");
  await searchField.fill("nobody");
  await capture(getText(page, "Nobody matches"), "no-match");

  await getButton(page, "Invite").click();
  await capture(page.getByText("They have 14 days"), "invite");
  await fillField(page, "Email", team.consultant.email);
  await getButton(page, "Send invite").click();
  await capture(page.getByText("already a member"), "invite-refused");
});

test("an expired invite, and a member who leaves", async ({ stack, team, openDashboard }) => {
  const { owner, member, organisation } = team;
  const invite = await inviteMember(owner, organisation.id, "new-nurse@example.com", "member");
  await stack.runQuery("UPDATE invites SET expires_at = now() WHERE id = $1", [invite.id]);
  const page = await openDashboard(owner);
  await getButton(page, "Members").click();
  await capture(getRow(page, "Resend invite to"), "expired-invite");

  await openDialog(page, member.displayName, "Change role");
  await member.request("DELETE", `/orgs/${organisation.id}/members/${member.id}`);
  await capture(page.getByText("is no longer a member"), "member-left");
});

test("an only member whose address is unconfirmed", async ({ stack, openDevice }) => {
  const account = await createUnconfirmedAccount(stack);
  await createOrganisation(account);
  const page = await openDevice(account);
  await openCityLab(page);
  await getButton(page, "Members").click();
  await capture(page.getByText("Invite a colleague"), "only-member");
  await getButton(page, "Invite").click();
  await capture(getText(page, "Confirm your email first"), "invite-unconfirmed");
});
