import { addMember, createAccount, createOrganisation } from "../../../dev/stack/apiSetup";
import { startTestStack } from "../../../dev/stack/testStack";
import { createDevice } from "./device";

const INVITED_ROLES = ["consultant", "member", "auditor"];

/**
 * Registers hooks that start one server for the test file and a new organisation for each test.
 * The result gets `stack`, `orgId` and one account per role.
 */
export function setUpTeam() {
  const devices = [];
  const team = {
    async openDevice(account) {
      const device = await createDevice(team.stack, account);
      devices.push(device);
      await device.actions.openOrganisation(team.orgId);
      await device.synchronise();
      return device;
    },
    async openOfflineDevice(account) {
      const device = await team.openDevice(account);
      device.setConnected(false);
      return device;
    },
  };

  beforeAll(async () => {
    team.stack = await startTestStack();
    for (const role of ["owner", ...INVITED_ROLES]) team[role] = await createAccount(team.stack);
  });

  beforeEach(async () => {
    team.orgId = (await createOrganisation(team.owner)).id;
    for (const role of INVITED_ROLES) await addMember(team.owner, team.orgId, team[role], role);
  });

  afterEach(async () => {
    devices.splice(0).forEach((device) => device.kill());
    await team.owner.request("DELETE", `/orgs/${team.orgId}`);
    // A long run would otherwise reach the daily limit on invites.
    await team.stack.runQuery("TRUNCATE rate_limit_hits");
  });

  afterAll(() => team.stack?.stop());

  return team;
}

export async function reconnectDevices(...devices) {
  for (const device of devices) {
    device.setConnected(true);
    await device.synchronise();
  }
}
