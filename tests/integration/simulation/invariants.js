import { createHash } from "node:crypto";

import { COLLECTIONS } from "../../../src/domain/records";
import { selectDashboard } from "../../../src/store/selectors/progress";
import { selectRecords } from "../../../src/store/selectors/records";
import { MUTATION_DEFINITIONS } from "../../../src/sync/mutations";

const indexById = (records) => Object.fromEntries([...records].map((item) => [item.id, item]));

const REPEATED_TEXTS_QUERY = `
  WITH changes AS (
    SELECT changes FROM task_events WHERE org_id = $1 AND event_type = 'fields_changed'
    UNION ALL
    SELECT changes FROM activity
    WHERE org_id = $1 AND activity_type = 'fields_changed' AND record_type <> 'tasks'
  ), texts AS (
    SELECT jsonb_array_elements(changes) ->> 'new_value' AS text FROM changes
    UNION ALL
    SELECT comment FROM task_events WHERE org_id = $1
    UNION ALL
    SELECT file_name FROM evidence WHERE org_id = $1
  )
  SELECT text FROM texts WHERE text LIKE 'Text %' GROUP BY text HAVING count(*) > 1`;

/** Reads the organisation as `account`, without any of the app's code. */
async function readServerRecords(account, orgId) {
  const page = await account.request("GET", `/orgs/${orgId}/changes`);
  expect(page.hasMore).toBe(false);
  // History and evidence depend on the role, so they come from the detail route instead.
  const tasks = await account.request("GET", `/orgs/${orgId}/tasks`);
  const details = [];
  for (const { id } of tasks) details.push(await account.request("GET", `/tasks/${id}`));
  return {
    ...page.records,
    tasks,
    taskEvents: details.flatMap(({ events }) => events),
    evidence: details.flatMap(({ evidence }) => evidence),
  };
}

/** Checks the running app, and then a cold start without a network, which reads the cache. */
export async function expectDeviceToEqualServer(device, orgId) {
  const { account } = device;
  const serverRecords = await readServerRecords(account, orgId);
  const serverDashboard = await account.request("GET", `/orgs/${orgId}/dashboard`);

  function expectEqualState() {
    const state = device.getState();
    const records = selectRecords(state);
    for (const name of COLLECTIONS) {
      expect(indexById(records[name].values())).toEqual(indexById(serverRecords[name]));
    }
    expect(serverDashboard).toMatchObject(selectDashboard(state));
    expect(state.mutations).toEqual([]);
  }

  expectEqualState();
  device.setConnected(false);
  await device.restart();
  await device.actions.syncNow();
  expectEqualState();
  expect(await device.queuedFiles.listFiles("")).toEqual([]);
}

/** A stored response commits with its write, so its key proves that the write was applied. */
export async function expectEachChangeAppliedOnceOrRefused({ stack, owner, orgId, mutationLog }) {
  const { rows: responses } = await stack.runQuery("SELECT idempotency_key FROM stored_responses");
  const appliedIds = new Set(responses.map((row) => row.idempotency_key));
  const serverRecords = await readServerRecords(owner, orgId);
  const existingIds = new Set(Object.values(serverRecords).flatMap((list) => list.map(getId)));

  const isApplied = ({ id, type, payload }) =>
    MUTATION_DEFINITIONS[type].isDeletion ? !existingIds.has(payload.id) : appliedIds.has(id);
  const lostMutations = mutationLog.listRetained().filter((mutation) => !isApplied(mutation));
  expect(lostMutations).toEqual([]);

  // A removed member cannot learn the outcome of a request whose response was lost.
  const falseRefusals = mutationLog
    .listRefused()
    .filter(({ id, status }) => appliedIds.has(id) && status.errorCode !== "not_a_member");
  expect(falseRefusals).toEqual([]);

  // Every text that an operation enters is unique.
  expect((await stack.runQuery(REPEATED_TEXTS_QUERY, [orgId])).rows).toEqual([]);

  for (const { fileName, sha256 } of serverRecords.evidence) {
    const content = `%PDF-1.7\n${fileName.replace(".pdf", "")}`;
    expect(sha256).toBe(createHash("sha256").update(content).digest("hex"));
  }
}

function getId({ id }) {
  return id;
}
