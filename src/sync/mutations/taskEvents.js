function hasEvent({ records }, id) {
  return records.taskEvents.has(id) || records.provisionalEvents.has(id);
}

/** Adds a provisional history event. Its `sequence` is null until the server has ordered it. */
export function addTaskEvent(draft, { userId, clientTime }, fields) {
  if (hasEvent(draft, fields.id)) return;
  draft.put("provisionalEvents", {
    sequence: null,
    fromStatus: null,
    toStatus: null,
    comment: null,
    fileName: null,
    changes: [],
    byUserId: userId,
    at: clientTime,
    clientTime,
    ...fields,
  });
}

/** Returns the task that a mutation still has to change: it exists and lacks the mutation's event. */
export function getTargetTask(draft, taskId, eventId) {
  return hasEvent(draft, eventId) ? undefined : draft.records.tasks.get(taskId);
}
