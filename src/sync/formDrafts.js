import { z } from "zod";

import { createSerialRunner, ignoreFailure } from "../lib/async";
import { listKeys, readJson, removeKeys } from "./storage";
import { getDraftPrefix } from "./storageKeys";

const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 1000;
// At up to 3 bytes a character, this is under the 2 MB that Android can read. Only text far past
// the fields' own limits exceeds it.
const MAX_VALUE_LENGTH = 500_000;

const fieldValuesSchema = z.record(z.string(), z.unknown());
const draftSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  changes: fieldValuesSchema,
  baseValues: fieldValuesSchema,
});

/**
 * Keeps the unsaved input of one user's forms. Drafts are held in memory, and a write copies what
 * is there when it runs, so it cannot bring back a removed draft. Storage failures are ignored.
 */
export function createFormDrafts({ store, services, userId }) {
  const { storage, appState } = services;
  const prefix = getDraftPrefix(userId);
  const runSerially = createSerialRunner();
  const draftsByKey = new Map();
  const dirtyKeys = new Set();
  let writeTimer = null;
  let subscriptions = [];
  let isStopped = false;

  async function readAll() {
    for (const key of await listKeys(storage, prefix)) {
      const draft = await ignoreFailure(readJson(storage, key).then(draftSchema.parse));
      if (draft) draftsByKey.set(key, draft);
    }
  }

  /** After a failure `key` is dirty again, so that the next flush repeats the write. */
  async function writeKey(key) {
    const value = JSON.stringify(draftsByKey.get(key));
    try {
      if (value === undefined) await storage.removeItem(key);
      else if (value.length <= MAX_VALUE_LENGTH) await storage.setItem(key, value);
    } catch {
      dirtyKeys.add(key);
    }
  }

  function flushWrites() {
    clearTimeout(writeTimer);
    writeTimer = null;
    for (const key of dirtyKeys) runSerially(() => writeKey(key));
    dirtyKeys.clear();
  }

  function removeDraft(key) {
    if (!draftsByKey.delete(key)) return;
    dirtyKeys.add(key);
    flushWrites();
  }

  function setDraft(key, { changes, baseValues }) {
    if (isStopped) return;
    if (Object.keys(changes).length === 0) return removeDraft(key);
    draftsByKey.set(key, { formatVersion: FORMAT_VERSION, changes, baseValues });
    dirtyKeys.add(key);
    writeTimer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
  }

  /** The first list is skipped, since it may be an outdated cache or only a local addition. */
  function removeUnlistedOrganisations({ organisations }, { organisations: previousList }) {
    if (!previousList || organisations === previousList) return;
    for (const key of draftsByKey.keys()) {
      if (!organisations.some(({ id }) => key.startsWith(`${prefix}${id}/`))) removeDraft(key);
    }
  }

  return {
    async start() {
      await ignoreFailure(readAll());
      subscriptions = [store.subscribe(removeUnlistedOrganisations)];
      subscriptions.push(appState.subscribe(flushWrites));
    },
    stop() {
      isStopped = true;
      flushWrites();
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    },
    /** Removes every draft of the user, unreadable ones included. Call `stop` first. */
    eraseAll: () =>
      ignoreFailure(runSerially(async () => removeKeys(storage, await listKeys(storage, prefix)))),
    /** Returns the accessors of the draft `draftName` in the open organisation. */
    openDraft(draftName) {
      const key = `${prefix}${store.getState().orgId}/${draftName}`;
      return {
        get: () => draftsByKey.get(key),
        set: (draft) => setDraft(key, draft),
        remove: () => removeDraft(key),
      };
    },
  };
}
