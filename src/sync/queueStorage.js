import { createSerialRunner, ignoreFailure } from "../lib/async";
import { isUnsent } from "./mutationOrder";
import { listKeys, readValues, removeKeys } from "./storage";
import { getQueuePrefix } from "./storageKeys";

// Format 1. Each mutation has a header, `queue/<userId>/<id>`, with its mutable status, and its
// immutable body in `queue/<userId>/<id>/<index>` chunks, because Android cannot read a value of
// more than about 2 MB. The header is written last and removed first: it is the commit marker.
const FORMAT_VERSION = 1;
const CHUNK_LENGTH = 200_000;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

/** Never splits a surrogate pair, whose halves would not survive UTF-8 encoding. */
function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** `onMutationsLost(count)` reports the unsent mutations that `readAll` deleted as incomplete. */
export function createQueueStorage({ storage, userId, onMutationsLost }) {
  const prefix = getQueuePrefix(userId);
  const runSerially = createSerialRunner();
  const chunkCountById = new Map();

  const getHeaderKey = (id) => `${prefix}${id}`;
  const getChunkKeys = (id) =>
    Array.from({ length: chunkCountById.get(id) }, (_, index) => `${prefix}${id}/${index}`);

  function serializeHeader(id, status) {
    const chunkCount = chunkCountById.get(id);
    return JSON.stringify({ formatVersion: FORMAT_VERSION, chunkCount, status });
  }

  async function readAll() {
    const keys = await listKeys(storage, prefix);
    const valuesByKey = await readValues(storage, keys);
    const getId = (key) => key.slice(prefix.length).split("/")[0];
    const mutations = [];
    let lostCount = 0;

    for (const id of new Set(keys.map(getId))) {
      const header = JSON.parse(valuesByKey.get(getHeaderKey(id)) ?? null);
      if (!header) continue;
      if (header.formatVersion !== FORMAT_VERSION) {
        throw new Error(`queue formatVersion=${header.formatVersion}; expected ${FORMAT_VERSION}`);
      }
      chunkCountById.set(id, header.chunkCount);
      const chunks = getChunkKeys(id).map((key) => valuesByKey.get(key));
      // iOS keeps a key whose write failed in its manifest, so a refused `add` can leave a header.
      // It also lists a key whose file is missing, and reads its value as null.
      if (chunks.every(Boolean)) {
        mutations.push({ ...JSON.parse(chunks.join("")), status: header.status });
      } else {
        chunkCountById.delete(id);
        if (isUnsent(header)) lostCount += 1;
      }
    }

    const orphanKeys = keys.filter((key) => !chunkCountById.has(getId(key)));
    await ignoreFailure(removeKeys(storage, orphanKeys));
    if (lostCount > 0) onMutationsLost?.(lostCount);
    return mutations.sort((first, second) => first.sequence - second.sequence);
  }

  /** Chunks that outlive their header are removed by the next `readAll`. */
  async function removeChunks(ids) {
    const keys = ids.flatMap(getChunkKeys);
    ids.forEach((id) => chunkCountById.delete(id));
    await ignoreFailure(removeKeys(storage, keys));
  }

  async function add({ status, ...body }) {
    const chunks = splitIntoChunks(JSON.stringify(body));
    chunkCountById.set(body.id, chunks.length);
    try {
      await storage.multiSet(getChunkKeys(body.id).map((key, index) => [key, chunks[index]]));
      await storage.setItem(getHeaderKey(body.id), serializeHeader(body.id, status));
    } catch (error) {
      await removeChunks([body.id]);
      throw error;
    }
  }

  async function writeStatus(id, status) {
    if (!chunkCountById.has(id)) return;
    await storage.setItem(getHeaderKey(id), serializeHeader(id, status));
  }

  async function remove(ids) {
    await removeKeys(storage, ids.map(getHeaderKey));
    await removeChunks(ids);
  }

  return {
    readAll: () => runSerially(readAll),
    add: (mutation) => runSerially(() => add(mutation)),
    writeStatus: (id, status) => runSerially(() => writeStatus(id, status)),
    remove: (ids) => runSerially(() => remove(ids)),
  };
}
