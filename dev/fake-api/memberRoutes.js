import { millisecondsInDay } from "date-fns/constants";

import { isLastOwner } from "../../src/domain/permissions";
import { filterRecords } from "../../src/domain/records";
import { inviteSchema } from "../../src/domain/validation";
import { createId } from "../stack/createId";
import { findMember, requireConfirmedEmail, requirePermission } from "./access";
import { ApiError, parseBody } from "./errors";
import { createMember, summariseOrganisation } from "./organisationRoutes";

const INVITE_LIFETIME_MS = 14 * millisecondsInDay;

const isActiveOwner = ({ role, status }) => role === "owner" && status === "active";

export function updateMember({ database, orgId, records, params }, changes) {
  const member = findMember(database, orgId, params.userId);
  if (!member) throw new ApiError("not_found");
  const updatedMember = { ...member, ...changes };
  if (isLastOwner([...records.members.values()], member.id) && !isActiveOwner(updatedMember)) {
    throw new ApiError("last_owner");
  }
  database.commit(orgId, (draft) => {
    draft.put("members", updatedMember);
    const [owner] = filterRecords(draft.records.members, isActiveOwner);
    draft.update("organisations", orgId, { ownerId: owner.id });
  });
  return updatedMember;
}

function changeRole(context) {
  requirePermission(context, "manage_members");
  return updateMember(context, parseBody(inviteSchema.pick({ role: true }), context.body));
}

function removeMember(context) {
  if (context.params.userId !== context.user.id) requirePermission(context, "manage_members");
  updateMember(context, { status: "removed" });
}

function getInvite({ database, params }) {
  const invite = database.getRecords(database.getOrgId(params.id)).invites.get(params.id);
  if (!invite) throw new ApiError("not_found");
  return invite;
}

function sendInvite({ database, orgId, user, now }, values) {
  const expiresAt = new Date(Date.parse(now) + INVITE_LIFETIME_MS).toISOString();
  const invite = { ...values, orgId, invitedBy: user.id, invitedAt: now, expiresAt };
  database.commit(orgId, (draft) => draft.put("invites", invite));
  return invite;
}

function deleteInvite(database, { id, orgId }) {
  database.commit(orgId, (draft) => draft.remove("invites", id));
}

function createInvite(context) {
  requirePermission(context, "manage_members");
  requireConfirmedEmail(context);
  const { email, role } = parseBody(inviteSchema, context.body);
  const { members, invites } = context.records;
  if ([...members.values()].some((item) => item.email === email && item.status === "active")) {
    throw new ApiError("already_member");
  }
  const [previous] = filterRecords(invites, ({ invitedEmail }) => invitedEmail === email);
  if (previous?.expiresAt > context.now) throw new ApiError("already_invited");
  return sendInvite(context, { id: previous?.id ?? createId(), invitedEmail: email, role });
}

function resendInvite(context) {
  requirePermission(context, "manage_members");
  return sendInvite(context, getInvite(context));
}

function revokeInvite(context) {
  requirePermission(context, "manage_members");
  deleteInvite(context.database, getInvite(context));
}

function listReceivedInvites(context) {
  requireConfirmedEmail(context);
  const { database, user, now } = context;
  const isReceived = (invite) => invite.invitedEmail === user.email && invite.expiresAt > now;
  return database.listOrgIds().flatMap((orgId) => {
    const { organisations, members, invites } = database.getRecords(orgId);
    return filterRecords(invites, isReceived).map((invite) => ({
      ...invite,
      organisationName: organisations.get(orgId).name,
      invitedByName: members.get(invite.invitedBy).displayName,
    }));
  });
}

function getReceivedInvite(context) {
  requireConfirmedEmail(context);
  const invite = getInvite(context);
  if (invite.invitedEmail !== context.user.email) throw new ApiError("invite_email_mismatch");
  return invite;
}

function acceptInvite(context) {
  const { id, orgId, role, expiresAt } = getReceivedInvite(context);
  if (expiresAt <= context.now) throw new ApiError("invite_expired");
  context.database.commit(orgId, (draft) => {
    draft.remove("invites", id);
    draft.put("members", createMember(context, orgId, role));
  });
  return summariseOrganisation(context, orgId);
}

export const MEMBER_ROUTES = {
  "PATCH /orgs/:id/members/:userId": { handle: changeRole },
  "DELETE /orgs/:id/members/:userId": { handle: removeMember },
  "POST /orgs/:id/invites": { status: 201, handle: createInvite },
  "POST /invites/:id/resend": { handle: resendInvite },
  "DELETE /invites/:id": { handle: revokeInvite },
  "GET /invites": { access: "user", handle: listReceivedInvites },
  "POST /invites/:id/accept": { access: "user", handle: acceptInvite },
  "POST /invites/:id/decline": {
    access: "user",
    handle: (context) => deleteInvite(context.database, getReceivedInvite(context)),
  },
};
