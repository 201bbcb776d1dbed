const { defineConfig } = require("@playwright/test");

const { getChromiumLaunchOptions } = require("./dev/stack/chromium");
const { loadEnvironmentFile } = require("./dev/stack/environment");

loadEnvironmentFile();

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/exportWebBuild.js",
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs a browser and an API server.
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: "server", testIgnore: "screenshots/**" },
    // The same checks on the fake API show that it behaves as the server does.
    { name: "fake-api", testDir: "e2e/acceptance", use: { isFakeApi: true } },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: "only-on-failure",
    trace: "retain-on-failure",
  },
});
