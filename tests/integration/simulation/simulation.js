import { filterRecords } from "../../../src/domain/records";
import { AppError } from "../../../src/lib/AppError";
import { selectActor } from "../../../src/store/selectors/organisations";
import { selectRecords } from "../../../src/store/selectors/records";
import { isFailed } from "../../../src/sync/mutationOrder";
import { createRandom } from "../../support/random";
import { createMutationLog } from "./mutationLog";
import { OPERATIONS } from "./operations";
import { discardMutation } from "./operations/device";

const STEP_COUNT = 200;
const DROP_PERCENT = 10;

const passThrough = (call) => call();

function dropRequestsAndResponses(device, random) {
  device.interceptRequest = async (send) => {
    if (random.hasChance(DROP_PERCENT)) throw new Error("The request was dropped");
    const isResponseDropped = random.hasChance(DROP_PERCENT);
    const response = await send();
    if (isResponseDropped) throw new Error("The response was dropped");
    return response;
  };
}

/** Restarts a killed app and opens the organisation, as its user would. */
async function resumeApp(device, orgId) {
  while (device.isKilled()) await device.runUntilKilled(device.restart());
  await device.actions.openOrganisation(orgId);
  if (!device.getState().replica.isLoaded) await device.runUntilKilled(device.actions.syncNow());
}

async function runStep(environment, device) {
  const { random, orgId } = environment;
  await resumeApp(device, orgId);
  if (device.isKilled()) return;

  const state = device.getState();
  const records = selectRecords(state);
  const { actions } = device;
  const context = { ...environment, device, actions, state, records, actor: selectActor(state) };
  if (!state.replica.isLoaded) {
    device.setConnected(true);
    return;
  }

  const { collection, isTarget = () => true, isServerSide, run } = random.pickWeighted(OPERATIONS);
  const targets =
    collection && filterRecords(records[collection], (item) => isTarget(item, context));
  if (targets?.length === 0) return;
  try {
    const result = run(context, targets && random.pick(targets));
    await (isServerSide ? result : device.runUntilKilled(result));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}

/** Ends the faults, sends the queue, and discards each refusal to unblock the later mutations. */
async function drainQueue(device, { orgId, mutationLog }) {
  device.interceptRequest = passThrough;
  device.interceptWrite = passThrough;
  device.setConnected(true);
  do {
    await resumeApp(device, orgId);
    await device.synchronise();
    for (const refusal of device.getState().mutations.filter(isFailed)) {
      mutationLog.markRefused(refusal);
      await discardMutation(device, mutationLog, refusal);
    }
  } while (device.getState().mutations.length > 0);
}

/**
 * Runs random operations on `devices` under faults, then lets them settle. The seed fixes the
 * choices; the order in which responses arrive still varies. Returns the mutation log.
 */
export async function runSimulation({ seed, owner, orgId, devices }) {
  const random = createRandom(seed);
  const networkRandom = createRandom(-seed);
  const mutationLog = createMutationLog();
  let textCount = 0;
  const createText = () => `Text ${(textCount += 1)}`;
  const environment = { random, mutationLog, owner, orgId, createText };

  for (const device of devices) {
    device.onStateChange = mutationLog.observeState;
    dropRequestsAndResponses(device, networkRandom);
  }
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runStep(environment, random.pick(devices));
  }
  for (const device of devices) await drainQueue(device, environment);
  for (const device of devices) await device.synchronise();
  return mutationLog;
}
