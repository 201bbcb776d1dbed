// `records` is an object with one Map of id to record per collection. It is never mutated.

/** The collections that are pulled and cached. */
export const COLLECTIONS = [
  "organisations",
  "members",
  "invites",
  "standards",
  "chapters",
  "requirements",
  "tasks",
  "taskEvents",
  "evidence",
  "audits",
  "auditMeetings",
  "findings",
  "checklistResults",
  "trainingSessions",
  "attendance",
  "feedback",
  "progressSnapshots",
];

export const EMPTY_RECORDS = {
  ...Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])),
  // The history events of queued mutations. In `taskEvents`, each edit would copy all history.
  provisionalEvents: new Map(),
};

/**
 * Returns a copy-on-write editor of `baseRecords`. `draft.records` is the result; a collection
 * that was not written keeps its identity, which memoised selectors depend on.
 */
export function createDraft(baseRecords) {
  const records = { ...baseRecords };

  function getWritable(collection) {
    if (records[collection] === baseRecords[collection]) {
      records[collection] = new Map(baseRecords[collection]);
    }
    return records[collection];
  }

  function put(collection, record) {
    getWritable(collection).set(record.id, record);
  }

  function remove(collection, id) {
    if (records[collection].has(id)) getWritable(collection).delete(id);
  }

  return {
    records,
    put,
    remove,
    /** Adds `record` unless its id exists. */
    insert(collection, record) {
      if (!records[collection].has(record.id)) put(collection, record);
    },
    /** Merges `changes` into the record, if it exists. */
    update(collection, id, changes) {
      const record = records[collection].get(id);
      if (record) put(collection, { ...record, ...changes });
    },
    /** Returns the ids that were removed. */
    removeWhere(collection, predicate) {
      const ids = filterRecords(records[collection], predicate).map(({ id }) => id);
      ids.forEach((id) => remove(collection, id));
      return ids;
    },
  };
}

export function filterRecords(recordsById, predicate) {
  return Array.from(recordsById.values()).filter(predicate);
}

/** Groups `items` into a Map of arrays, in iteration order. `getKeys` returns an item's keys. */
export function groupByKeys(items, getKeys) {
  const groups = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `values` that differ from `original`, and the original's values for them. */
export function diffValues(original, values) {
  const fields = Object.keys(values).filter(
    (field) => values[field] !== undefined && !isSameValue(original[field], values[field]),
  );
  const pickFields = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));
  return { changes: pickFields(values), baseValues: pickFields(original) };
}
