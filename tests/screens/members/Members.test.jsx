import { screen } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fake-api";
import { createOrganisation, inviteMember } from "../../../dev/stack/apiSetup";
import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTask, seedTeam } from "../../support/seed";
import { signUpUnconfirmed } from "../../support/signUpUnconfirmed";

const INVITED_EMAIL = "new@example.com";
const MEMBER_MENU = "Options for Priya Sharma";
const INVITE_MENU = `Options for ${INVITED_EMAIL}`;

let team;
let serverClockOffsetMs;

beforeEach(async () => {
  serverClockOffsetMs = 0;
  team = await seedTeam({
    api: createFakeApi({ getNowMs: () => Date.now() + serverClockOffsetMs }),
  });
});

const getServerRecords = () => team.api.getRecords(team.orgId);
const seedInvite = () => inviteMember(team.owner, team.orgId, INVITED_EMAIL, "auditor");

async function openMembers(role = "owner") {
  const app = await renderApp(team, { role });
  await pressButton("Members");
  return app;
}

describe("inviting", () => {
  async function submitInvite(email) {
    await openMembers();
    await pressButton("Invite");
    await enterText("Email", email);
    await pressControl("radio", /^Consultant/);
    await pressButton("Send invite");
  }

  test("lists the pending invite with its role and expiry", async () => {
    await submitInvite(INVITED_EMAIL);
    expect(screen.getByText("Consultant · expires in 14 days")).toBeOnTheScreen();
  });

  test("refuses an invalid address", async () => {
    await submitInvite("new.example.com");
    expect(screen.getByText(/“new.example.com” isn't an email address/)).toBeOnTheScreen();
  });

  test("refuses the address of a member", async () => {
    await submitInvite(team.member.email);
    expect(screen.getByText("This person is already a member.")).toBeOnTheScreen();
  });

  test("sends one invite to each distinct address", async () => {
    await submitInvite("a@example.com, b@example.com\nA@example.com");
    expect(getServerRecords().invites.size).toBe(2);
  });

  test("keeps only the refused address in the field", async () => {
    await submitInvite(`${team.member.email} ${INVITED_EMAIL}`);
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(team.member.email);
  });

  test("is absent for a Consultant", async () => {
    await openMembers("consultant");
    expect(screen.queryByRole("button", { name: "Invite" })).toBeNull();
  });

  test("asks an unconfirmed Owner to confirm the address", async () => {
    const account = await signUpUnconfirmed(team.api);
    const { id: orgId } = await createOrganisation(account);
    await renderApp(team, { account, orgId });
    await pressButton("Members");
    await pressButton("Invite");
    expect(screen.getByText("Confirm your email first")).toBeOnTheScreen();
  });
});

describe("a pending invite", () => {
  async function openExpiredInvite() {
    await seedInvite();
    serverClockOffsetMs = 15 * 24 * 60 * 60 * 1000;
    await openMembers();
  }

  test("is marked expired after 14 days by the server's clock", async () => {
    await openExpiredInvite();
    expect(screen.getByText("Auditor · expired")).toBeOnTheScreen();
  });

  test("is renewed when resent", async () => {
    await openExpiredInvite();
    await pressButton(`Resend invite to ${INVITED_EMAIL}`);
    expect(screen.getByText("Auditor · expires in 14 days")).toBeOnTheScreen();
  });

  test("leaves the list when revoked", async () => {
    await seedInvite();
    await openMembers();
    await chooseMenuItem(INVITE_MENU, "Revoke invite");
    await pressButton("Revoke");
    expect(screen.queryByText(INVITED_EMAIL)).toBeNull();
  });

  test("is read-only for an Auditor", async () => {
    await seedInvite();
    await openMembers("auditor");
    expect(screen.getByText(INVITED_EMAIL)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: INVITE_MENU })).toBeNull();
  });
});

describe("changing a role", () => {
  async function selectRole(rolePattern) {
    await openMembers();
    await chooseMenuItem(MEMBER_MENU, "Change role");
    await pressControl("radio", rolePattern);
  }

  test("stores the new role", async () => {
    await selectRole(/^Consultant/);
    await pressButton("Change role");
    expect(getServerRecords().members.get(team.member.id).role).toBe("consultant");
  });

  test("warns that an Auditor's tasks will need a new assignee", async () => {
    await seedTask(team);
    await selectRole(/^Auditor/);
    expect(screen.getByText(/1 task will need a new assignee/)).toBeOnTheScreen();
  });

  test("is blocked when the member leaves while the dialog is open", async () => {
    await selectRole(/^Consultant/);
    await applyChange(() =>
      team.member.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`),
    );
    expect(screen.getByText("Priya Sharma is no longer a member")).toBeOnTheScreen();
    expect(screen.getByText("This can't be saved.")).toBeOnTheScreen();
  });

  test("shows the last Owner an explanation instead", async () => {
    await openMembers();
    await chooseMenuItem("Options for Meera Nair", "Change role");
    expect(screen.getByText("You're the only Owner")).toBeOnTheScreen();
  });
});

describe("removing a member", () => {
  async function removeMember() {
    await chooseMenuItem(MEMBER_MENU, "Remove");
    await pressButton("Remove");
  }

  test("removes them from the list", async () => {
    await openMembers();
    await removeMember();
    expect(screen.queryByText("Priya Sharma")).toBeNull();
  });

  test("shows a network error when offline", async () => {
    const { device } = await openMembers();
    await applyChange(() => device.setOffline(true));
    await removeMember();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test("counts only their unfinished tasks as needing a new assignee", async () => {
    await seedTask(team, { status: "rejected" });
    await seedTask(team, { status: "accepted" });
    await openMembers();
    await removeMember();
    expect(screen.getByText("1 task · no longer a member")).toBeOnTheScreen();
  });

  test("allows their tasks to be reassigned in one step", async () => {
    const tasks = [await seedTask(team), await seedTask(team, { status: "in_progress" })];
    await openMembers();
    await removeMember();
    await pressButton("Reassign tasks of Priya Sharma");
    await pressButton(/^New assignee/);
    await pressControl("radio", /Arjun Rao/);
    await pressButton("Reassign");
    const assigneeIds = tasks.map(({ id }) => getServerRecords().tasks.get(id).assigneeId);
    expect(assigneeIds).toEqual([team.consultant.id, team.consultant.id]);
  });
});

describe("searching a long list", () => {
  const SEARCH_LABEL = "Find a name, email or role";

  beforeEach(async () => {
    for (const index of [1, 2, 3, 4, 5, 6]) {
      await inviteMember(team.owner, team.orgId, `invitee-${index}@example.com`, "member");
    }
    await openMembers();
  });

  test("lists only the matches", async () => {
    await enterText(SEARCH_LABEL, "auditor");
    expect(screen.getByRole("button", { name: /^Options for/ })).toHaveAccessibleName(/Farah/);
  });

  test("is cleared from the no-match state", async () => {
    await enterText(SEARCH_LABEL, "nobody");
    await pressButton("Show everyone");
    expect(screen.getByText("Priya Sharma")).toBeOnTheScreen();
  });
});

test("a failed first load of the organisation recovers on Retry", async () => {
  const { device } = await renderApp(team, { role: "owner", orgId: null });
  device.setSwitches({ refusalStatus: 500 });
  await pressButton(/City Lab/);
  await pressButton("Members");
  device.setSwitches({ refusalStatus: null });
  await pressButton("Retry");
  expect(screen.getByText("Priya Sharma")).toBeOnTheScreen();
});

test("a Member's only option for a colleague is their training history", async () => {
  await openMembers("member");
  await pressButton("Options for Meera Nair");
  expect(screen.getByRole("menuitem")).toHaveTextContent(/Training history/);
});
