import { COLLECTIONS, createDraft, EMPTY_RECORDS } from "../domain/records";

function countChanges(page) {
  return COLLECTIONS.reduce(
    (sum, name) => sum + page.records[name].length + page.deletedIds[name].length,
    0,
  );
}

async function readPages({ api, orgId, signal, onProgress }, startCursor) {
  const pages = [];
  let receivedCount = 0;
  let page;
  do {
    page = await api.organisations.getChanges(orgId, page?.cursor ?? startCursor, { signal });
    pages.push(page);
    receivedCount += countChanges(page);
    if (page.hasMore) onProgress(receivedCount / (receivedCount + page.remainingCount));
  } while (page.hasMore);
  return pages;
}

function applyPages(baseRecords, pages) {
  const draft = createDraft(baseRecords);
  for (const page of pages) {
    for (const name of COLLECTIONS) {
      page.records[name].forEach((record) => draft.put(name, record));
      page.deletedIds[name].forEach((id) => draft.remove(name, id));
    }
  }
  const isUnchanged = COLLECTIONS.every((name) => draft.records[name] === baseRecords[name]);
  return isUnchanged ? baseRecords : draft.records;
}

function listChangedIds(pages, name) {
  return pages.flatMap((page) => [
    ...page.records[name].map(({ id }) => id),
    ...page.deletedIds[name],
  ]);
}

/**
 * Reads every page after `cursor` and applies them together to `records`. Without a cursor, or
 * when the server refuses it, the result replaces `records` and `changedIds` is null.
 */
export async function pullChanges({ cursor, records, ...request }) {
  let pages;
  try {
    pages = await readPages(request, cursor);
  } catch (error) {
    if (error.code !== "resync_required" || !cursor) throw error;
    return pullChanges({ ...request, cursor: undefined });
  }
  const { cursor: nextCursor, serverTime, utcOffsetMinutes } = pages.at(-1);
  return {
    records: applyPages(cursor ? records : EMPTY_RECORDS, pages),
    changedIds: cursor
      ? Object.fromEntries(COLLECTIONS.map((name) => [name, listChangedIds(pages, name)]))
      : null,
    checkpoint: { cursor: nextCursor, lastSyncedAt: serverTime, utcOffsetMinutes },
  };
}
