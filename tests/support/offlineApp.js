import { selectRecords } from "../../src/store/selectors/records";
import { createFakeServices } from "./fakeServices";
import { startApp, waitUntilIdle } from "./startApp";

/** Opens the organisation of `team` as `role`, and then disconnects. */
export async function startOfflineApp(team, role = "owner") {
  const device = createFakeServices(team.api);
  await device.storeSession(team[role]);
  const { actions, getState } = await startApp(device);
  await actions.openOrganisation(team.orgId);
  await waitUntilIdle();
  device.setOffline(true);
  return {
    actions,
    getState,
    getRecords: () => selectRecords(getState()),
    reconnect() {
      device.setOffline(false);
      return waitUntilIdle();
    },
  };
}
