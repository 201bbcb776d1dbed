import { test as baseTest, expect } from "@playwright/test";

import {
  addMember,
  createAccount,
  createOrganisation,
  createStandard,
  createTask,
} from "../../dev/stack/apiSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import { startTestStack } from "../../dev/stack/testStack";
import { installApp } from "./device";
import { startFakeStack } from "./fakeStack";
import { openCityLab, signIn } from "./flows";
import { startStaticServer } from "./staticServer";

const STACK_TIMEOUT_MS = 120_000;

export const test = baseTest.extend({
  isFakeApi: [false, { scope: "worker", option: true }],

  appOrigin: [
    async ({}, use) => {
      if (process.env.E2E_APP_URL) {
        await use(new URL(process.env.E2E_APP_URL).origin);
        return;
      }
      const server = await startStaticServer(process.env.E2E_BUILD_DIRECTORY);
      await use(server.origin);
      server.stop();
    },
    { scope: "worker" },
  ],

  /** The worker's API. Tests share it, and stay independent by using new accounts. */
  stack: [
    async ({ appOrigin, isFakeApi }, use) => {
      const startStack = isFakeApi ? startFakeStack : startTestStack;
      const stack = await startStack({ corsOrigins: [appOrigin] });
      await use(stack);
      await stack.stop();
    },
    { scope: "worker", timeout: STACK_TIMEOUT_MS },
  ],

  /** `openDevice(account?)` launches the app on a new device. An uncaught error fails the test. */
  openDevice: async ({ browser, appOrigin, stack }, use) => {
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await installApp(context, appOrigin);

      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(`${appOrigin}/?apiPort=${new URL(stack.apiBaseUrl).port}`);
      if (account) {
        await signIn(page, account);
      }
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect(uncaughtErrors).toEqual([]);
  },

  /** An empty organisation, "City Lab", with an Owner, a Member and a Consultant. */
  team: async ({ stack }, use) => {
    const [owner, member, consultant] = await Promise.all(
      ["Meera Nair", "Priya Sharma", "Arjun Rao"].map((displayName) =>
        createAccount(stack, { displayName }),
      ),
    );
    const organisation = await createOrganisation(owner);
    await addMember(owner, organisation.id, member, "member");
    await addMember(owner, organisation.id, consultant, "consultant");
    await use({ organisation, owner, member, consultant });
  },

  /** The Member's open task, linked to the first of the four requirements of the standard QMS. */
  task: async ({ team: { organisation, owner, member } }, use) => {
    const { requirements } = await createStandard(owner, organisation.id, {
      chapters: [SAMPLE_CHAPTER],
    });
    const values = { assigneeId: member.id, requirementIds: [requirements[0].id] };
    await use(await createTask(owner, organisation.id, values));
  },

  /** `openDashboard(account)` is a new device on the Dashboard of the team's organisation. */
  openDashboard: async ({ openDevice }, use) => {
    await use(async (account) => {
      const page = await openDevice(account);
      await openCityLab(page);
      return page;
    });
  },
});

export { expect };
