import { createTrainingSession, markAttendance } from "../../dev/stack/trainingSetup";
import { chooseOption, fillField, getButton, getRow, getText } from "../support/controls";
import { test as baseTest, expect } from "../support/fixtures";
import { openTab } from "../support/flows";

const test = baseTest.extend({
  /** A session with the team's three people invited. */
  session: async ({ team: { organisation, owner, member, consultant } }, use) => {
    const invitedIds = [owner.id, member.id, consultant.id];
    await use(await createTrainingSession(owner, organisation.id, { inDays: -1, invitedIds }));
  },
});

async function openSession(page, { topic }) {
  await openTab(page, "Training");
  await getRow(page, topic).click();
}

function markPerson(page, { displayName }, label) {
  return page.getByRole("checkbox", { name: `${displayName}: ${label}` }).click();
}

test("two present and scores of 40 and 75 show +35, and the absent member cannot give feedback", async ({
  team,
  session,
  openDashboard,
}) => {
  const ownerPage = await openDashboard(team.owner);
  await openSession(ownerPage, session);

  await markPerson(ownerPage, team.owner, "Present");
  await markPerson(ownerPage, team.consultant, "Present");
  await markPerson(ownerPage, team.member, "Absent");
  await getButton(ownerPage, "Add results").click();
  await fillField(ownerPage, "Pre-test %", "40");
  await fillField(ownerPage, "Post-test %", "75");
  await getButton(ownerPage, "Save").click();

  const memberPage = await openDashboard(team.member);
  await openSession(memberPage, session);
  for (const page of [ownerPage, memberPage]) {
    await expect(getText(page, "+35")).toBeVisible();
    await expect(getText(page, "2 of 3 present")).toBeVisible();
  }
  await expect(getButton(memberPage, "Give feedback")).toBeDisabled();
  await expect(getText(memberPage, "Only people marked present can give feedback.")).toBeVisible();
  await expect(
    team.member.request("POST", `/training-sessions/${session.id}/feedback`, { rating: 5 }),
  ).rejects.toMatchObject({ status: 409, code: "not_present" });
});

test("a member who was present gives feedback once", async ({ team, session, openDashboard }) => {
  await markAttendance(team.owner, session.id, team.member.id, true);
  const memberPage = await openDashboard(team.member);
  await openSession(memberPage, session);

  await getButton(memberPage, "Give feedback").click();
  await chooseOption(memberPage, "4 stars");
  await fillField(memberPage, "Comment", "Very practical.");
  await getButton(memberPage, "Send").click();

  const ownerPage = await openDashboard(team.owner);
  await openSession(ownerPage, session);
  await expect(getText(ownerPage, "Very practical.")).toBeVisible();
  await expect(getButton(memberPage, "Give feedback")).toBeHidden();
});
