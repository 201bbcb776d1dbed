import { createAuth } from "../../src/store/auth";

// Captured at import, so that it also works while a test has fake timers installed.
const { setImmediate } = globalThis;

const runningApps = new Set();

/** Resolves when the app has done all that needs no timer; the fakes use none by default. */
export async function waitUntilIdle() {
  await new Promise((resolve) => setImmediate(resolve));
  await new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app's stores on `device`, without React. It is stopped after the test. */
export async function startApp(device) {
  const auth = createAuth(device.services);
  const getSession = () => auth.store.getState().session;
  const app = {
    auth,
    getState: () => getSession().store.getState(),
    get actions() {
      return getSession().actions;
    },
    async stop() {
      runningApps.delete(app);
      auth.stop();
      await waitUntilIdle();
    },
  };
  runningApps.add(app);
  await auth.start();
  await waitUntilIdle();
  return app;
}

afterEach(() => Promise.all([...runningApps].map((app) => app.stop())));
