// The React Native presets replace `fetch`, so tests that reach a real server run on plain Node.
module.exports = {
  roots: ["<rootDir>/tests/integration", "<rootDir>/src", "<rootDir>/dev"],
  testEnvironment: "node",
  testMatch: ["<rootDir>/tests/integration/**/*.test.js"],
  testTimeout: 180_000,
  // Each test file starts a server with about 20 connections; PostgreSQL allows 100 by default.
  maxWorkers: 2,
  // A simulated device that is killed while it starts has no session to stop, so its timers remain.
  forceExit: true,
};
