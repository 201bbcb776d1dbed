import { createStore } from "zustand/vanilla";

import { COLLECTIONS, createDraft, EMPTY_RECORDS } from "../../src/domain/records";
import { ApiError } from "./errors";

/** The fake's whole state. Records are immutable, so an organisation is a list of snapshots. */
export function createDatabase() {
  const listeners = new Set();
  const snapshotsByOrgId = new Map();
  // Keeps the ids of deleted records too, as the server's change log does.
  const orgIdByRecordId = new Map();
  const findingCountByAuditId = new Map();
  let eventCount = 0;

  const getRecords = (orgId) => snapshotsByOrgId.get(orgId)?.at(-1) ?? EMPTY_RECORDS;
  const notify = (orgId) => listeners.forEach((listener) => listener(orgId));

  function numberTaskEvents(draft) {
    for (const event of draft.records.provisionalEvents.values()) {
      draft.put("taskEvents", { ...event, sequence: ++eventCount });
    }
    draft.removeWhere("provisionalEvents", () => true);
  }

  function numberFindings(draft) {
    for (const { id, auditId, number } of draft.records.findings.values()) {
      if (number !== null) continue;
      findingCountByAuditId.set(auditId, (findingCountByAuditId.get(auditId) ?? 0) + 1);
      draft.update("findings", id, { number: findingCountByAuditId.get(auditId) });
    }
  }

  return {
    usersById: new Map(),
    userIdByToken: new Map(),
    codeByEmail: new Map(),
    responseByIdempotencyKey: new Map(),
    bytesByEvidenceId: new Map(),
    mailbox: createStore(() => ({ messages: [] })),

    getRecords,
    /** The index of a snapshot is its revision. */
    getSnapshots: (orgId) => snapshotsByOrgId.get(orgId),
    listOrgIds: () => [...snapshotsByOrgId.keys()],
    hasId: (id) => orgIdByRecordId.has(id),
    getOrgId(recordId) {
      if (!orgIdByRecordId.has(recordId)) throw new ApiError("not_found");
      return orgIdByRecordId.get(recordId);
    },

    /** Stores what `edit(draft)` makes of the organisation's records as its next revision. */
    commit(orgId, edit) {
      const previousRecords = getRecords(orgId);
      const draft = createDraft(previousRecords);
      edit(draft);
      numberTaskEvents(draft);
      numberFindings(draft);
      for (const name of COLLECTIONS) {
        if (draft.records[name] === previousRecords[name]) continue;
        draft.records[name].forEach((record, id) => orgIdByRecordId.set(id, orgId));
      }
      snapshotsByOrgId.set(orgId, [...(snapshotsByOrgId.get(orgId) ?? []), draft.records]);
      notify(orgId);
    },

    deleteOrganisation(orgId) {
      snapshotsByOrgId.delete(orgId);
      notify(orgId);
    },

    /** `listener` receives the id of an organisation that changed, or null when a session ended. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify,
  };
}
