import { createSelector } from "reselect";

import { hasPermission } from "../../domain/permissions";
import { filterRecords } from "../../domain/records";
import { selectMembersById, selectRecords, selectUserId } from "./records";

export const selectOrganisationList = createSelector(
  [
    (state) => state.organisations,
    (state) => state.receivedInvites,
    (state) => state.organisationsError,
  ],
  (organisations, receivedInvites, error) => ({ organisations, receivedInvites, error }),
);

/** The user's other organisations in which they can add a standard. */
export const selectCopyTargets = createSelector(
  [(state) => state.organisations, (state) => state.orgId],
  (organisations, orgId) =>
    (organisations ?? []).filter(
      ({ id, role }) => id !== orgId && hasPermission(role, "edit_standards"),
    ),
);

const selectListEntry = (state) => state.organisations?.find(({ id }) => id === state.orgId);

/** The open organisation, or null. Its list entry is the fallback until its records are loaded. */
export const selectOrganisation = (state) =>
  selectRecords(state).organisations.get(state.orgId) ?? selectListEntry(state) ?? null;

export const selectRole = (state) =>
  selectMembersById(state).get(state.userId)?.role ?? selectListEntry(state)?.role ?? null;

export const selectActor = createSelector([selectUserId, selectRole], (userId, role) => ({
  userId,
  role,
}));

export const selectCan = (state, action) => hasPermission(selectRole(state), action);

export const selectActiveMembers = createSelector([selectMembersById], (membersById) =>
  filterRecords(membersById, ({ status }) => status === "active").sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  ),
);

export const selectAssignableMembers = createSelector([selectActiveMembers], (members) =>
  members.filter(({ role }) => hasPermission(role, "be_assignee")),
);

export const selectSentInvites = createSelector(
  [(state) => selectRecords(state).invites],
  (invitesById) =>
    Array.from(invitesById.values()).sort((first, second) =>
      first.invitedEmail.localeCompare(second.invitedEmail),
    ),
);
