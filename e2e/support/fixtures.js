import { test as baseTest, expect } from "@playwright/test";

import { addMember, createAccount, createOrganisation } from "../../dev/stack/apiSetup";
import { startTestStack } from "../../dev/stack/testStack";
import { installApp, signIn } from "./device";
import { startStaticServer } from "./staticServer";

const STACK_TIMEOUT_MS = 120_000;

export const test = baseTest.extend({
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

  /** The worker's real server. Tests share it, and stay independent by using new accounts. */
  stack: [
    async ({ appOrigin }, use) => {
      const stack = await startTestStack({ corsOrigins: [appOrigin] });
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
});

export { expect };
