import { loadDemoData } from "../../../dev/demo/loadDemoData";
import { DEMO_PASSWORD, PEOPLE } from "../../../dev/demo/people";
import { loadDemoTrend } from "../../../dev/demo/trend";
import { getRequester } from "../../../dev/stack/apiSetup";
import { insertSnapshots } from "../../../dev/stack/snapshots";
import { getButton, getRow } from "../../support/controls";
import { test as baseTest } from "../../support/fixtures";

const DEMO_TIMEOUT_MS = 240_000;

async function signInDemoAccount(stack, { email }) {
  const credentials = { email, password: DEMO_PASSWORD };
  const { token, user } = await getRequester(stack)("POST", "/auth/login", credentials);
  return { ...user, ...credentials, token, request: getRequester(stack, token) };
}

export const test = baseTest.extend({
  /**
   * The demo accounts by their key in PEOPLE, and `hospitalId`. A worker's tests share this data,
   * so a test changes it only offline; one that needs a change on the server uses `team`.
   */
  demo: [
    async ({ stack }, use) => {
      await loadDemoData(stack);
      await loadDemoTrend(stack, (orgId, items) => insertSnapshots(stack.runQuery, orgId, items));
      const accounts = {};
      for (const [person, values] of Object.entries(PEOPLE)) {
        accounts[person] = await signInDemoAccount(stack, values);
      }
      const [hospital] = await accounts.owner.request("GET", "/orgs");
      await use({ ...accounts, hospitalId: hospital.id });
    },
    { scope: "worker", timeout: DEMO_TIMEOUT_MS },
  ],

  /** `openHospital("owner")` is a new device on the Dashboard of Riverside Hospital. */
  openHospital: async ({ demo, openDevice }, use) => {
    await use(async (person) => {
      const page = await openDevice(demo[person]);
      await getRow(page, "Riverside Hospital Healthcare").click();
      await getButton(page, "Members").waitFor();
      return page;
    });
  },
});
