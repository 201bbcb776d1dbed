const { defineConfig } = require("@playwright/test");

const baseConfig = require("./playwright.config");

module.exports = defineConfig({
  ...baseConfig,
  projects: [{ name: "screenshots", testDir: "e2e/screenshots" }],
  timeout: 300_000,
  // Without animation, a capture shows the final frame.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" }, trace: "off" },
});
