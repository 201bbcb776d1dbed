import { z } from "zod";

import { coalesceCalls, ignoreFailure } from "../lib/async";
import { readJson } from "./storage";
import { getAccountCacheKey } from "./storageKeys";

const cacheSchema = z
  .object({
    organisations: z.array(z.looseObject({ id: z.string() })).nullable(),
    receivedInvites: z.array(z.looseObject({ id: z.string() })),
    orgId: z.string().nullable(),
    clockOffsetMs: z.number(),
  })
  .partial();
const CACHED_FIELDS = Object.keys(cacheSchema.shape);

/**
 * Keeps the user's organisations and received invites, and caches them with the open
 * organisation's id, so that a cold start needs no network.
 */
export function createOrganisationList(dependencies) {
  const { store, api, services, signal, runCacheJob, onOmitted, onRoleChanged } = dependencies;
  const cacheKey = getAccountCacheKey(store.getState().userId);
  let localChangeCount = 0;

  const getOrganisations = () => store.getState().organisations ?? [];

  function writeCache() {
    const state = store.getState();
    const value = Object.fromEntries(CACHED_FIELDS.map((field) => [field, state[field]]));
    return services.storage.setItem(cacheKey, JSON.stringify(value));
  }

  store.subscribe((state, previousState) => {
    const hasChanged = CACHED_FIELDS.some((field) => state[field] !== previousState[field]);
    if (hasChanged && !signal.aborted) ignoreFailure(runCacheJob(writeCache));
  });

  async function fetchReceivedInvites() {
    try {
      return await api.invites.listReceived();
    } catch (error) {
      if (error.code === "email_unverified") return [];
      throw error;
    }
  }

  async function fetchLists() {
    const changeCountAtStart = localChangeCount;
    const [organisations, receivedInvites] = await Promise.all([
      api.organisations.list(),
      fetchReceivedInvites(),
    ]);
    // A response from before a local change could omit an organisation that was just joined.
    if (changeCountAtStart !== localChangeCount) return fetchLists();
    return { organisations, receivedInvites };
  }

  async function fetchAndStore() {
    try {
      const lists = await fetchLists();
      if (signal.aborted) return;
      for (const previous of getOrganisations()) {
        const current = lists.organisations.find(({ id }) => id === previous.id);
        if (!current) onOmitted(previous.id);
        else if (current.role !== previous.role) onRoleChanged(current);
      }
      store.setState({ ...lists, organisationsError: null });
    } catch (error) {
      store.setState({ organisationsError: error });
    }
  }

  function changeLocally(changes) {
    localChangeCount += 1;
    store.setState(changes);
  }

  const getOthers = (orgId) => getOrganisations().filter(({ id }) => id !== orgId);

  return {
    async loadCache() {
      const cachedState = await ignoreFailure(
        readJson(services.storage, cacheKey).then(cacheSchema.parse),
      );
      if (cachedState) store.setState(cachedState);
    },
    /** Never rejects: a failure is in `state.organisationsError`. */
    refresh: coalesceCalls(fetchAndStore),
    find: (orgId) => getOrganisations().find(({ id }) => id === orgId),
    put(organisation) {
      const organisations = [...getOthers(organisation.id), organisation];
      organisations.sort((first, second) => first.name.localeCompare(second.name));
      changeLocally({ organisations });
    },
    remove: (orgId) => changeLocally({ organisations: getOthers(orgId) }),
    removeInvite(inviteId) {
      const { receivedInvites } = store.getState();
      changeLocally({ receivedInvites: receivedInvites.filter(({ id }) => id !== inviteId) });
    },
  };
}
