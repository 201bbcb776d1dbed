import { EMPTY_RECORDS } from "../domain/records";
import { DEFAULT_PREFERENCES } from "./preferences";

/** The server's records of the open organisation, without queued mutations. */
export const EMPTY_REPLICA = {
  isLoaded: false,
  records: EMPTY_RECORDS,
  // Queued mutations whose result is in `records` but not yet in the cache. They no longer apply.
  pulledMutationIds: new Set(),
  lastSyncedAt: null,
  utcOffsetMinutes: null,
  // Until `isLoaded`: how far the first pull is, why it failed, and the server's own figures.
  progress: null,
  error: null,
  serverDashboard: null,
};

export function createInitialState(userId) {
  return {
    userId,
    isConnected: true,
    isServerReachable: true,
    clockOffsetMs: 0,
    // The date in the open organisation's time zone.
    today: null,
    organisations: null,
    organisationsError: null,
    receivedInvites: [],
    assignments: { items: [], serverTime: null },
    assignmentsError: null,
    preferences: DEFAULT_PREFERENCES,
    orgId: null,
    replica: EMPTY_REPLICA,
    mutations: [],
    // The fraction sent of the one upload in flight.
    uploadProgress: 0,
    notices: [],
  };
}
