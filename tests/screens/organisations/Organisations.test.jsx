import { screen } from "@testing-library/react-native";

import { createAccount, createOrganisation, inviteMember } from "../../../dev/stack/apiSetup";
import { createFakeServices } from "../../support/fakeServices";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";

const EMPTY_MESSAGE = "Create your first organisation or wait for an invite.";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

const getSwitcher = (name) => screen.getByRole("button", { name: `${name}, switch organisation` });

async function renderNewAccount({ invitedRole } = {}) {
  const account = await createAccount(team.api, { email: "new@example.com" });
  if (invitedRole) await inviteMember(team.owner, team.orgId, account.email, invitedRole);
  return renderApp(team, { account, orgId: null });
}

function renderList({ role = "owner", prepareDevice } = {}) {
  const device = createFakeServices(team.api);
  prepareDevice?.(device);
  return renderApp(team, { role, orgId: null, device });
}

describe("the list", () => {
  test("tells a new account what to do", async () => {
    await renderNewAccount();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test("finds an invite that arrived while the list was empty", async () => {
    await renderNewAccount();
    await inviteMember(team.owner, team.orgId, "new@example.com", "member");
    await pressButton("Check for invites");
    expect(screen.getByRole("button", { name: /^Accept invite/ })).toBeOnTheScreen();
  });

  test("shows a message when a check finds no invite", async () => {
    await renderNewAccount();
    await pressButton("Check for invites");
    expect(screen.getByText(/^No invites yet/)).toBeOnTheScreen();
  });

  test("shows the percentage", async () => {
    const { requirements } = await seedStandard(team);
    await seedTask(team, { status: "accepted", requirementIds: [requirements[0].id] });
    await renderList();
    expect(screen.getByLabelText("25% compliant")).toBeOnTheScreen();
  });

  test("shows the overdue count", async () => {
    await seedTask(team, { dueInDays: -2 });
    await renderList();
    expect(screen.getByText("1 overdue")).toBeOnTheScreen();
  });

  test.each([
    ["auditor", 1],
    ["member", 0],
  ])("for role=%s has %i review chips", async (role, chipCount) => {
    await seedTask(team, { status: "submitted" });
    await renderList({ role });
    expect(screen.queryAllByText("1 to review")).toHaveLength(chipCount);
  });

  test("shows a skeleton during the first load", async () => {
    await renderList({
      prepareDevice: (device) =>
        device.intercept(
          (request, send) =>
            new Promise((resolve) =>
              request.config.signal.addEventListener("abort", () => resolve(send())),
            ),
        ),
    });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("recovers from a failed first load on Retry", async () => {
    const { device } = await renderList({
      prepareDevice: ({ setSwitches }) => setSwitches({ refusalStatus: 500 }),
    });
    device.setSwitches({ refusalStatus: null });
    await pressButton("Retry");
    expect(screen.getByText("Lab · Owner")).toBeOnTheScreen();
  });
});

describe("an invite", () => {
  test("shows its role and expiry", async () => {
    await renderNewAccount({ invitedRole: "consultant" });
    expect(screen.getByText("Invited as consultant · expires in 14 days")).toBeOnTheScreen();
  });

  test("adds the organisation with its role when accepted", async () => {
    await renderNewAccount({ invitedRole: "consultant" });
    await pressButton("Accept invite to City Lab");
    expect(screen.getByText("Lab · Consultant")).toBeOnTheScreen();
  });

  test("disappears when declined", async () => {
    await renderNewAccount({ invitedRole: "member" });
    await pressButton("Decline invite to City Lab");
    await pressButton("Decline");
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe("an invite that was revoked after it was listed", () => {
  beforeEach(async () => {
    await renderNewAccount({ invitedRole: "member" });
    const [inviteId] = team.api.getRecords(team.orgId).invites.keys();
    await team.owner.request("DELETE", `/invites/${inviteId}`);
  });

  test("is reported as revoked on Accept", async () => {
    await pressButton("Accept invite to City Lab");
    expect(await screen.findByText("The invite to City Lab was revoked.")).toBeOnTheScreen();
  });

  test("disappears on Decline", async () => {
    await pressButton("Decline invite to City Lab");
    await pressButton("Decline");
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe("creating", () => {
  async function submitOrganisation({ name = "Apex Castings", sector } = {}) {
    await pressButton("Create organisation");
    await enterText("Name", name);
    if (sector) await pressControl("radio", sector);
    await pressButton("Create organisation");
  }

  test("opens the new organisation", async () => {
    await renderNewAccount();
    await submitOrganisation({ sector: "Manufacturing" });
    expect(getSwitcher("Apex Castings")).toBeOnTheScreen();
  });

  test("requires a sector", async () => {
    await renderNewAccount();
    await submitOrganisation();
    expect(screen.getByText("Choose a sector.")).toBeOnTheScreen();
  });

  test("shows a network error when offline", async () => {
    const { device } = await renderNewAccount();
    await applyChange(() => device.setOffline(true));
    await submitOrganisation({ sector: "Lab" });
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe("switching", () => {
  async function openSwitcher() {
    await createOrganisation(team.owner, { name: "Apex Castings" });
    await renderApp(team, { role: "owner" });
    await pressButton("City Lab, switch organisation");
  }

  test("opens another organisation", async () => {
    await openSwitcher();
    await pressButton(/Apex Castings/);
    expect(getSwitcher("Apex Castings")).toBeOnTheScreen();
  });

  test("returns to the open organisation", async () => {
    await openSwitcher();
    await pressButton(/City Lab/);
    expect(getSwitcher("City Lab")).toBeOnTheScreen();
  });
});

test("a member who is removed with a screen open returns to the list with a notice", async () => {
  await renderApp(team, { role: "member" });
  await pressButton("Members");
  await applyChange(() =>
    team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`),
  );
  expect(await screen.findByText("You no longer have access to City Lab.")).toBeOnTheScreen();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
