import { selectAssignments } from "../selectors/assignments";
import { selectOrganisation } from "../selectors/organisations";
import { selectDashboard } from "../selectors/progress";
import { selectIsOnline } from "../selectors/sync";

export function createOrganisationActions({ services, engine, writer }) {
  const { store, api, organisationList, assignmentList } = engine;
  // Kept until a creation succeeds, so that trying again after a lost response creates only one.
  let pendingCreation = null;

  /** Copies the open organisation's figures to its list entry, which may be older. */
  function updateListEntry() {
    const state = store.getState();
    const entry = organisationList.find(state.orgId);
    if (!entry || !state.replica.isLoaded) return;
    const { standards: _standards, ...figures } = selectDashboard(state);
    organisationList.put({ ...entry, ...selectOrganisation(state), ...figures });
  }

  async function openOrganisation(orgId) {
    if (orgId === store.getState().orgId) return;
    updateListEntry();
    assignmentList.replaceItems(selectAssignments(store.getState()));
    engine.setOpenOrganisation(orgId);
    assignmentList.refresh();
  }

  /**
   * Closes the open organisation without reading its records, which may be malformed, and removes
   * its cache, so that the next opening pulls from the start. Offline, the cache cannot be
   * pulled again and stays.
   */
  async function resetOrganisation() {
    const state = store.getState();
    engine.setOpenOrganisation(null);
    if (selectIsOnline(state)) engine.clearOrganisationCache(state.orgId);
    engine.refreshLists();
  }

  async function createOrganisation({ name, sector }) {
    if (pendingCreation?.name !== name || pendingCreation.sector !== sector) {
      pendingCreation = { id: services.createId(), name, sector };
    }
    const body = { ...pendingCreation, timeZone: services.getTimeZone() };
    const organisation = await api.organisations.create(body, { idempotencyKey: body.id });
    pendingCreation = null;
    organisationList.put(organisation);
    return organisation.id;
  }

  async function updateOrganisation(values, original) {
    const id = store.getState().orgId;
    const base = original ?? writer.getRecord("organisations", id);
    await writer.enqueueUpdate("updateOrganisation", { id }, values, base);
  }

  async function deleteOrganisation() {
    const { orgId } = store.getState();
    await api.organisations.delete(orgId);
    await engine.dropOrganisation(orgId);
  }

  async function acceptInvite(inviteId) {
    const organisation = await api.invites.accept(inviteId);
    organisationList.put(organisation);
    organisationList.removeInvite(inviteId);
    assignmentList.refresh();
    return organisation.id;
  }

  async function declineInvite(inviteId) {
    await api.invites.decline(inviteId);
    organisationList.removeInvite(inviteId);
  }

  return {
    refreshOrganisations: engine.refreshLists,
    pullOrganisation: engine.pull,
    openOrganisation,
    resetOrganisation,
    createOrganisation,
    updateOrganisation,
    deleteOrganisation,
    acceptInvite,
    declineInvite,
  };
}
