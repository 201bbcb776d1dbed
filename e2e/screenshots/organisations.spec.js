import { createAccount, createOrganisation, inviteMember } from "../../dev/stack/apiSetup";
import { fillField, getButton, getRow, getText, pressDialogButton } from "../support/controls";
import { setOffline } from "../support/device";
import { openCityLab, signIn } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_NAME, HINDI_ORGANISATION_NAME } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

const LIST_URL = /\/orgs$/;

test("the list of a Consultant", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.consultant);
  await capture(getRow(page, "Riverside Hospital Healthcare"), "list");

  await getRow(page, "Riverside Hospital Healthcare").click();
  await getRow(page, "switch organisation").click();
  await setOffline(page, true);
  await capture(page.getByRole("img", { name: "Currently open" }), "switcher-offline");
});

test("the first load, the empty list and the form", async ({ stack, openDevice }) => {
  const page = await openDevice();
  const restoreRequests = await failRequests(page, LIST_URL);
  const releaseRequests = await holdRequests(page, LIST_URL);
  await signIn(page, await createAccount(stack));
  await capture(page.getByRole("progressbar", { name: "Loading" }), "first-load");

  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");

  await restoreRequests();
  await getButton(page, "Retry").click();
  await getButton(page, "Check for invites").click();
  await capture(page.getByText("No invites yet"), "empty");

  await getButton(page, "Create organisation").click();
  await capture(getText(page, "Sector"), "create");
  await getButton(page, "Create organisation").click();
  await capture(getText(page, "Choose a sector."), "create-errors");
});

test("an invite with long names", async ({ stack, team, openDevice }) => {
  const owner = await createAccount(stack, { displayName: HINDI_NAME });
  const { id: orgId } = await createOrganisation(owner, { name: HINDI_ORGANISATION_NAME });
  const invite = await inviteMember(owner, orgId, team.member.email, "consultant");
  const page = await openDevice(team.member);
  await capture(getRow(page, "Accept invite"), "invite");

  await getRow(page, "Decline invite").click();
  await capture(page.getByRole("dialog"), "decline-invite");
  await pressDialogButton(page, "Cancel");

  await owner.request("DELETE", `/invites/${invite.id}`);
  await getRow(page, "Accept invite").click();
  await capture(page.getByText("was revoked"), "invite-revoked");
});

test("editing, and deletion by another Owner", async ({ team, openDevice }) => {
  const orgPath = `/orgs/${team.organisation.id}`;
  await team.owner.request("PATCH", `${orgPath}/members/${team.consultant.id}`, { role: "owner" });
  const page = await openDevice(team.consultant);
  await openCityLab(page);
  await getButton(page, "Settings").click();
  await getRow(page, "Edit organisation").click();
  await capture(getRow(page, "Time zone:"), "edit");

  await getRow(page, "Time zone:").click();
  await capture(page.getByRole("dialog"), "time-zones");
  await page.getByPlaceholder("Find a city or country").fill("Atlantis");
  await capture(page.getByText("Nothing matches"), "time-zones-no-match");
  await pressDialogButton(page, "Cancel");

  await fillField(page, "Name", "Metro Lab");
  await team.owner.request("DELETE", orgPath);
  await capture(page.getByText("You no longer have access"), "deleted");
});
