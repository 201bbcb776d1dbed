const COMMON_OPTIONS = { roots: ["<rootDir>/tests", "<rootDir>/src", "<rootDir>/dev"] };

function createPlatformProject(platform) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/{components,screens,platform}/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/{domain,sync,store,lib,dev}/**/*.test.{js,jsx}"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
