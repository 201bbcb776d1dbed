import {
  createAccount,
  createOrganisation,
  createUniqueEmail,
  inviteMember,
} from "../../dev/stack/apiSetup";
import { getButton, getRow, getText } from "../support/controls";
import { expect, test } from "../support/fixtures";
import {
  acceptInvite,
  confirmEmail,
  createCityLab,
  openCityLab,
  openTab,
  sendInvite,
  signUp,
} from "../support/flows";

const NO_ORGANISATIONS_MESSAGE = "Create your first organisation or wait for an invite.";
const ACCESS_LOST_MESSAGE = "You no longer have access to City Lab.";

test("a new account creates an organisation, which starts empty", async ({ openDevice }) => {
  const page = await openDevice();
  await signUp(page, { displayName: "Meera Nair", email: createUniqueEmail() });
  await expect(getText(page, NO_ORGANISATIONS_MESSAGE)).toBeVisible();

  await createCityLab(page);

  await expect(getButton(page, "City Lab, switch organisation")).toBeVisible();
  await expect(page.getByRole("img", { name: "Nothing to measure yet" })).toHaveText("—");
  await getButton(page, "Overdue").click();
  await expect(getText(page, "Nothing is overdue")).toBeVisible();
  await openTab(page, "Standards");
  await expect(getText(page, "No standards yet")).toBeVisible();
  await openTab(page, "Tasks");
  await expect(getText(page, "No tasks yet")).toBeVisible();
});

test("an invited consultant signs up and lists the organisation beside another client", async ({
  stack,
  team,
  openDashboard,
  openDevice,
}) => {
  const email = createUniqueEmail();
  const otherOwner = await createAccount(stack);
  const otherClient = await createOrganisation(otherOwner, {
    name: "Hill School",
    sector: "education",
  });
  await inviteMember(otherOwner, otherClient.id, email, "consultant");
  await sendInvite(await openDashboard(team.owner), email, "Consultant");

  const page = await openDevice();
  await signUp(page, { displayName: "Farah Siddiqui", email });
  await confirmEmail(page, stack, email);
  await acceptInvite(page, "Hill School");
  await acceptInvite(page, "City Lab");

  await expect(getRow(page, "City Lab Lab · Consultant")).toBeVisible();
  await expect(getRow(page, "Hill School Education · Consultant")).toBeVisible();
});

test("a removed member who opens the organisation is denied, and it leaves their list", async ({
  team: { organisation, owner, member },
  openDevice,
}) => {
  const page = await openDevice(member);
  await expect(getRow(page, "City Lab")).toBeVisible();
  // A refresh of the list would drop the organisation before it can be opened, so none is answered.
  await page.route("**/orgs", () => {});
  await owner.request("DELETE", `/orgs/${organisation.id}/members/${member.id}`);

  await openCityLab(page);

  await expect(getText(page, ACCESS_LOST_MESSAGE)).toBeVisible();
  await expect(getText(page, NO_ORGANISATIONS_MESSAGE)).toBeVisible();
});

test("removing a member closes the organisation on their device", async ({
  team,
  openDashboard,
}) => {
  const memberPage = await openDashboard(team.member);
  const ownerPage = await openDashboard(team.owner);

  await getButton(ownerPage, "Members").click();
  await getButton(ownerPage, `Options for ${team.member.displayName}`).click();
  await ownerPage.getByRole("menuitem", { name: "Remove" }).click();
  await getButton(ownerPage, "Remove").click();

  await expect(getText(memberPage, ACCESS_LOST_MESSAGE)).toBeVisible();
  await expect(getText(memberPage, NO_ORGANISATIONS_MESSAGE)).toBeVisible();
});
