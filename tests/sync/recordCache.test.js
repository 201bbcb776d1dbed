import { isDeepStrictEqual } from "node:util";

import { COLLECTIONS, createDraft, EMPTY_RECORDS } from "../../src/domain/records";
import { createRecordCache } from "../../src/sync/recordCache";
import { generateRecords } from "../support/generateRecords";
import { createLimitedStorage } from "./support/limitedStorage";

const PREFIX = "cache/user/organisation/";
const MAX_VALUE_BYTES = 1024 * 1024;
const NO_CHANGED_IDS = Object.fromEntries(COLLECTIONS.map((name) => [name, []]));

// 10,000 requirements, 20,000 tasks and 60,000 history events.
const { records } = generateRecords({ requirementCount: 10_000 });
const taskIds = [...records.tasks.keys()];

let storage;
let cache;

beforeEach(() => {
  storage = createLimitedStorage();
  cache = createRecordCache(storage, PREFIX);
});

const readAfterRestart = () => createRecordCache(storage, PREFIX).read();
const writeAll = (allRecords, cursor) =>
  cache.write({ records: allRecords, changedIds: null, checkpoint: { cursor } });

/** Returns the argument of `cache.write` for a pull that changed the given tasks. */
function createTaskPull(ids, changes) {
  const draft = createDraft(records);
  ids.forEach((id) => draft.update("tasks", id, changes));
  const changedIds = { ...NO_CHANGED_IDS, tasks: ids };
  return { records: draft.records, changedIds, checkpoint: { cursor: "second" } };
}

function failNthWrite(writeNumber) {
  let writeCount = 0;
  storage.shouldFailWrite = () => (writeCount += 1) === writeNumber;
}

/** Jest's own equality is quadratic for Maps whose entries differ in order. */
async function expectStoredRecords(expected) {
  const { records: stored } = await readAfterRestart();
  expect(COLLECTIONS.filter((name) => !isDeepStrictEqual(stored[name], expected[name]))).toEqual(
    [],
  );
}

test("a large organisation fits Android's limits and is read back whole", async () => {
  await writeAll(records, "first");

  await expectStoredRecords(records);
  expect(storage.getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
});

test("an organisation that grows from empty to large stays readable", async () => {
  await writeAll(EMPTY_RECORDS, "first");
  const changedIds = Object.fromEntries(
    COLLECTIONS.map((name) => [name, [...records[name].keys()]]),
  );

  await cache.write({ records, changedIds, checkpoint: { cursor: "second" } });

  await expectStoredRecords(records);
  expect(storage.getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
});

test("texts of the maximum length in a three-byte script keep values under 1 MB", async () => {
  const draft = createDraft(EMPTY_RECORDS);
  for (const id of taskIds.slice(0, 240))
    draft.put("tasks", { id, description: "प".repeat(10_000) });

  await writeAll(draft.records, "first");

  expect(storage.getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
});

test("editing one task writes under 5% of the cache", async () => {
  await writeAll(records, "first");
  storage.writtenBytes = 0;

  await cache.write(createTaskPull(taskIds.slice(0, 1), { title: "Edited" }));

  expect(storage.writtenBytes / storage.getTotalBytes()).toBeLessThan(0.05);
});

describe("when a write fails between two keys", () => {
  let pull;

  beforeEach(async () => {
    await writeAll(records, "first");
    pull = createTaskPull(taskIds.slice(0, 100), { title: "Edited" });
    failNthWrite(20);
  });

  test("the cursor does not advance", async () => {
    await expect(cache.write(pull)).rejects.toThrow();

    expect((await readAfterRestart()).checkpoint.cursor).toBe("first");
  });

  test("the next write stores what was left", async () => {
    await expect(cache.write(pull)).rejects.toThrow();

    await cache.write({ ...pull, changedIds: NO_CHANGED_IDS });

    await expectStoredRecords(pull.records);
  });

  test("a resync leaves no cursor", async () => {
    await expect(writeAll(pull.records, "second")).rejects.toThrow();

    expect(await readAfterRestart()).toBeNull();
  });
});
