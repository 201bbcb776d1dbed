import { createStandard, createTask } from "../../dev/stack/apiSetup";
import {
  expectDeviceToEqualServer,
  expectEachChangeAppliedOnceOrRefused,
} from "./simulation/invariants";
import { runSimulation } from "./simulation/simulation";
import { setUpTeam } from "./support/team";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const team = setUpTeam();

test.each(SEEDS)("three devices converge and lose no change with seed=%i", async (seed) => {
  const { stack, orgId, owner, consultant, member, auditor } = team;
  const requirements = ["1.1", "1.2", "1.3"].map((code) => ({ code, text: "Keep records" }));
  await createStandard(owner, orgId, { chapters: [{ code: "1", title: "Records", requirements }] });
  for (const assignee of [member, member, consultant]) {
    await createTask(owner, orgId, { assigneeId: assignee.id });
  }
  const devices = await Promise.all([consultant, member, auditor].map(team.openDevice));

  const mutationLog = await runSimulation({ seed, owner, orgId, devices });

  for (const device of devices) await expectDeviceToEqualServer(device, orgId);
  await expectEachChangeAppliedOnceOrRefused({ stack, owner, orgId, mutationLog });
});
