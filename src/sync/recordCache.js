import { COLLECTIONS, EMPTY_RECORDS, groupByKeys } from "../domain/records";
import { splitIntoBatches } from "../lib/arrays";
import { listKeys, readJson, readValues, removeKeys, STORAGE_BATCH_SIZE } from "./storage";

// An organisation's records are spread over buckets by a hash of their id, so that one change
// rewrites one small value. A bucket is {collection: record[]}. The manifest holds the cursor, and
// is written only when every bucket is on disk, so the cursor is never ahead of the records.

/** Raise this when a record gains a field or a collection is added: older caches are pulled again. */
const CACHE_VERSION = 1;
const RECORDS_PER_BUCKET = 250;
const MAX_BUCKET_COUNT = 2048;
// At up to 3 bytes of UTF-8 per code unit, this keeps a value under 1 MB.
const MAX_BUCKET_LENGTH = 250_000;

function getBucketIndex(id, bucketCount) {
  const hash = parseInt(id.slice(0, 8), 16) ^ parseInt(id.slice(-8), 16);
  return (hash >>> 0) % bucketCount;
}

function getInitialBucketCount(records) {
  const recordCount = COLLECTIONS.reduce((sum, name) => sum + records[name].size, 0);
  return Math.min(Math.ceil(recordCount / RECORDS_PER_BUCKET) || 1, MAX_BUCKET_COUNT);
}

function partitionRecords(records, bucketCount) {
  const buckets = Array.from({ length: bucketCount }, () => ({}));
  for (const name of COLLECTIONS) {
    for (const record of records[name].values()) {
      (buckets[getBucketIndex(record.id, bucketCount)][name] ??= []).push(record);
    }
  }
  return buckets;
}

function mergeBuckets(buckets) {
  const records = { ...EMPTY_RECORDS };
  for (const name of COLLECTIONS) {
    const recordsById = new Map();
    for (const bucket of buckets) {
      for (const record of bucket[name] ?? []) recordsById.set(record.id, record);
    }
    records[name] = recordsById;
  }
  return records;
}

const getManifestKey = (prefix) => `${prefix}manifest`;

/** Deletes the manifest first, so that an interrupted removal leaves no usable cursor. */
export async function removeRecordCache(storage, prefix) {
  await storage.removeItem(getManifestKey(prefix));
  await removeKeys(storage, await listKeys(storage, prefix));
}

/** The caller runs `read` and `write` one at a time. */
export function createRecordCache(storage, prefix) {
  let buckets = [];
  let dirtyIndexes = new Set();
  let needsRemoval = false;

  const getBucketKey = (index) => `${prefix}${index}`;

  /** Resolves with {records, checkpoint}, or null when there is no cache. Rejects if unreadable. */
  async function read() {
    const manifest = await readJson(storage, getManifestKey(prefix));
    if (manifest?.version !== CACHE_VERSION) return null;
    const keys = Array.from({ length: manifest.bucketCount }, (_, index) => getBucketKey(index));
    const valuesByKey = await readValues(storage, keys);
    const storedBuckets = keys.map((key) => JSON.parse(valuesByKey.get(key)));
    const records = mergeBuckets(storedBuckets);
    buckets = storedBuckets;
    return { records, checkpoint: manifest.checkpoint };
  }

  function repartition(records, bucketCount) {
    buckets = partitionRecords(records, bucketCount);
    dirtyIndexes = new Set(buckets.keys());
    needsRemoval = true;
  }

  function updateBuckets(records, changedIds) {
    for (const name of COLLECTIONS) {
      const idsByIndex = groupByKeys(changedIds[name], (id) => [
        getBucketIndex(id, buckets.length),
      ]);
      for (const [index, ids] of idsByIndex) {
        const storedIds = (buckets[index][name] ?? []).map(({ id }) => id);
        const bucketIds = [...new Set([...storedIds, ...ids])];
        buckets[index][name] = bucketIds.map((id) => records[name].get(id)).filter(Boolean);
        dirtyIndexes.add(index);
      }
    }
  }

  async function writeDirtyBuckets(records) {
    if (needsRemoval) {
      await removeRecordCache(storage, prefix);
      needsRemoval = false;
    }
    for (const indexes of splitIntoBatches([...dirtyIndexes], STORAGE_BATCH_SIZE)) {
      const entries = indexes.map((index) => [getBucketKey(index), JSON.stringify(buckets[index])]);
      const isOversized = entries.some(([, value]) => value.length > MAX_BUCKET_LENGTH);
      if (isOversized && buckets.length < MAX_BUCKET_COUNT) {
        repartition(records, Math.min(buckets.length * 2, MAX_BUCKET_COUNT));
        return writeDirtyBuckets(records);
      }
      await storage.multiSet(entries);
      indexes.forEach((index) => dirtyIndexes.delete(index));
    }
  }

  /**
   * `changedIds` lists, per collection, the ids that changed since the last call; null replaces
   * everything. After a failure the next call writes whatever is still dirty.
   */
  async function write({ records, changedIds, checkpoint }) {
    if (changedIds) updateBuckets(records, changedIds);
    else repartition(records, getInitialBucketCount(records));
    await writeDirtyBuckets(records);
    const manifest = { version: CACHE_VERSION, bucketCount: buckets.length, checkpoint };
    await storage.setItem(getManifestKey(prefix), JSON.stringify(manifest));
  }

  return { read, write };
}
