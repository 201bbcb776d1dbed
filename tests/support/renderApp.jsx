import { act, render, userEvent } from "@testing-library/react-native";

import App from "../../App";
import { createFakeServices } from "./fakeServices";
import { startApp, waitUntilIdle } from "./startApp";

/** Runs `change` (on the server or the device) and lets the rendered app react to it. */
export async function applyChange(change) {
  let result;
  await act(async () => {
    result = await change?.();
    await waitUntilIdle();
  });
  return result;
}

/** Leaves `device` as an earlier run of the app would: signed in, with `orgId` open and cached. */
async function prepareDevice(device, account, orgId) {
  await device.storeSession(account);
  if (!orgId) return;
  const app = await startApp(device);
  await app.actions.openOrganisation(orgId);
  await waitUntilIdle();
  await app.stop();
}

/**
 * Renders the real App on a fake device. `team` is the result of seedTeam, or {api}. The app is
 * signed in as `team[role]` or `account`, else signed out, and has `orgId` open unless it is null.
 */
export async function renderApp(team, options = {}) {
  const {
    role,
    account = team[role],
    orgId = team.orgId,
    device = createFakeServices(team.api),
  } = options;
  if (account) await prepareDevice(device, account, orgId);

  async function launch() {
    const result = render(<App services={device.services} />);
    await applyChange();
    return result;
  }

  let view = await launch();
  return {
    device,
    user: userEvent.setup(),
    /** Closes the app and starts it again on the same storage and files. */
    async restart() {
      view.unmount();
      await waitUntilIdle();
      view = await launch();
    },
  };
}
