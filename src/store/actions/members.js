// Membership needs a connection, so these actions call the API and then pull the result.

export function createMemberActions({ engine }) {
  const { store, api } = engine;
  const getOrgId = () => store.getState().orgId;

  async function pullAfterRequest(request) {
    await request;
    await engine.pull();
  }

  return {
    inviteMember: (values) => pullAfterRequest(api.invites.create(getOrgId(), values)),
    resendInvite: (inviteId) => pullAfterRequest(api.invites.resend(inviteId)),
    revokeInvite: (inviteId) => pullAfterRequest(api.invites.delete(inviteId)),
    changeMemberRole: (userId, role) =>
      pullAfterRequest(api.members.update(getOrgId(), userId, { role })),
    removeMember: (userId) => pullAfterRequest(api.members.delete(getOrgId(), userId)),
    async leaveOrganisation() {
      const { orgId, userId } = store.getState();
      await api.members.delete(orgId, userId);
      await engine.dropOrganisation(orgId);
    },
  };
}
