import { createStore } from "zustand/vanilla";

import { createApi } from "../lib/api";
import { createSerialRunner, ignoreFailure } from "../lib/async";
import { getErrorMessage } from "../lib/errorMessages";
import { formatCount } from "../lib/format";
import { ROLE_LABELS } from "../lib/labels";
import { truncateText } from "../lib/truncateText";
import { createAssignmentList } from "./assignmentList";
import { createCacheCleaner } from "./cacheCleaner";
import { createClock } from "./clock";
import { createEvidenceFiles } from "./evidenceFiles";
import { isFailed } from "./mutationOrder";
import { createMutationQueue } from "./mutationQueue";
import { describeMutation } from "./mutations";
import { createMutationSender } from "./mutationSender";
import { createOrganisationList } from "./organisationList";
import { createPreferences } from "./preferences";
import { openReplica } from "./replica";
import { createInitialState, EMPTY_REPLICA } from "./state";

const MAX_NOTICE_SUBJECT_LENGTH = 40;

/**
 * Composes the synchronisation modules for one signed-in user. Each sign-in gets a new engine with its
 * own store and token, so nothing that is in flight can reach another account.
 */
export function createSyncEngine({ services, userId, getToken, onUnauthenticated }) {
  const store = createStore(() => createInitialState(userId));
  const controller = new AbortController();
  const { signal } = controller;
  const api = createApi({ services, getToken, signal, onOutcome: handleRequestOutcome });
  const context = { store, api, services, userId, signal, runCacheJob: createSerialRunner() };

  const clock = createClock(context);
  const evidenceFiles = createEvidenceFiles(context);
  const queue = createMutationQueue({
    ...context,
    evidenceFiles,
    onMutationsLost: reportLostMutations,
  });
  const sender = createMutationSender({
    ...context,
    queue,
    evidenceFiles,
    onSettled: handleMutationSettled,
    addNotice,
  });
  const cacheCleaner = createCacheCleaner({ ...context, queue, evidenceFiles });
  const organisationList = createOrganisationList({
    ...context,
    onOmitted: handleAccessLost,
    onRoleChanged: handleRoleChange,
  });
  const assignmentList = createAssignmentList(context);
  const preferences = createPreferences(context);

  let replica = null;
  let subscriptions = [];

  const isOpen = (orgId) => store.getState().orgId === orgId;

  /** Never rejects. */
  async function refreshLists() {
    await Promise.all([organisationList.refresh(), assignmentList.refresh()]);
  }

  function addNotice(message) {
    store.setState(({ notices }) => ({
      notices: [...notices, { id: services.createId(), message }],
    }));
  }

  function reportLostMutations(count) {
    const changes = formatCount(count, "unsent change");
    addNotice(
      `This phone lost ${changes}. Check your latest work, and enter what's missing again.`,
    );
  }

  function handleRequestOutcome(error) {
    const isServerReachable = error?.code !== "network_error";
    if (isServerReachable !== store.getState().isServerReachable) {
      store.setState({ isServerReachable });
    }
    if (error?.code === "unauthenticated") onUnauthenticated();
    if (error?.code === "not_a_member") handleAccessLost(error.orgId);
  }

  function handleMutationSettled(mutation) {
    if (isOpen(mutation.orgId)) replica?.requestPull();
    else if (isOpen(null)) refreshLists();
    else assignmentList.refresh();
    if (isFailed(mutation)) {
      const reason = getErrorMessage({ code: mutation.status.errorCode });
      const subjectName = truncateText(mutation.subjectName, MAX_NOTICE_SUBJECT_LENGTH);
      addNotice(`Not saved: ${describeMutation({ ...mutation, subjectName }).title}. ${reason}`);
    }
  }

  /** The list reports each role change, so that the user gets one notice for it. */
  function refreshListIfRoleDiffers(orgId, { members }) {
    if (members.get(userId)?.role !== organisationList.find(orgId)?.role)
      organisationList.refresh();
  }

  function handleRoleChange({ id: orgId, name, role }) {
    addNotice(`Your role in ${name} is now ${ROLE_LABELS[role]}.`);
    if (isOpen(orgId)) replica?.requestPull();
    else cacheCleaner.clearOrganisation(orgId);
  }

  function handleAccessLost(orgId) {
    const organisation = organisationList.find(orgId);
    if (organisation) addNotice(`You no longer have access to ${organisation.name}.`);
    dropOrganisation(orgId);
  }

  function dropOrganisation(orgId) {
    // The records leave the disk before the list entry, so an interrupted drop is repeated.
    const revocation = cacheCleaner.revokeOrganisation(orgId);
    if (isOpen(orgId)) setOpenOrganisation(null);
    organisationList.remove(orgId);
    assignmentList.removeOrganisation(orgId);
    return revocation;
  }

  /** Opens `orgId` instead of the open organisation. Null opens none. */
  function setOpenOrganisation(orgId) {
    replica?.close();
    replica = null;
    store.setState({ orgId, replica: EMPTY_REPLICA });
    if (orgId === null || signal.aborted) return;
    replica = openReplica(orgId, {
      ...context,
      queue,
      sender,
      clock,
      evidenceFiles,
      onPulled: (records) => refreshListIfRoleDiffers(orgId, records),
    });
    replica.startListening();
    replica.requestPull();
  }

  /** Removes every organisation's records and files, and pulls the open one from the start. */
  async function clearDownloads() {
    const removal = cacheCleaner.clearOrganisations();
    setOpenOrganisation(store.getState().orgId);
    await removal;
  }

  /** Sends and pulls at once. Never rejects. */
  async function syncNow() {
    await ignoreFailure(queue.load());
    sender.resume();
    await Promise.all([refreshLists(), replica?.requestPull()]);
  }

  function reconnect() {
    clock.updateToday();
    replica?.startListening();
    syncNow();
  }

  function handleConnectivityChange(isConnected) {
    if (isConnected === store.getState().isConnected) return;
    store.setState({ isConnected });
    if (isConnected) reconnect();
  }

  function handleAppStateChange(isForeground) {
    if (isForeground) reconnect();
    else replica?.stopListening();
  }

  /** Resolves when the first screen can be chosen; the network is not awaited. */
  async function start() {
    await Promise.all([
      organisationList.loadCache(),
      assignmentList.loadCache(),
      preferences.load(),
    ]);
    clock.updateToday();
    subscriptions = [
      services.connectivity.subscribe(handleConnectivityChange),
      services.appState.subscribe(handleAppStateChange),
    ];
    setOpenOrganisation(store.getState().orgId);
    await ignoreFailure(queue.load());
    refreshLists();
  }

  function stop() {
    controller.abort();
    replica?.close();
    replica = null;
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  return {
    store,
    api,
    clock,
    queue,
    sender,
    evidenceFiles,
    organisationList,
    assignmentList,
    preferences,
    refreshLists,
    start,
    stop,
    syncNow,
    addNotice,
    setOpenOrganisation,
    dropOrganisation,
    clearDownloads,
    clearOrganisationCache: cacheCleaner.clearOrganisation,
    clearCache: cacheCleaner.clearAccount,
    eraseUser: cacheCleaner.eraseUser,
    measureCache: cacheCleaner.measureCache,
    /** Resolves when a pull that began after the call has ended. Never rejects. */
    pull: async () => replica?.requestPull(),
  };
}
