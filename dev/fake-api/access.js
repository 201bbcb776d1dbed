import { getPermissionError } from "../../src/domain/permissions";
import { ApiError, throwIfError } from "./errors";

/** Returns undefined without a valid token. */
export function findUser(database, token) {
  return database.usersById.get(database.userIdByToken.get(token));
}

/** Returns the user's active member record, or undefined. */
export function findMember(database, orgId, userId) {
  const member = database.getRecords(orgId).members.get(userId);
  return member?.status === "active" ? member : undefined;
}

export function getMembership(database, user, recordId) {
  const orgId = database.getOrgId(recordId);
  const actor = findMember(database, orgId, user.id);
  if (!actor) throw new ApiError("not_a_member", { orgId });
  return { orgId, actor, records: database.getRecords(orgId) };
}

export function requirePermission({ actor }, action) {
  throwIfError(getPermissionError(actor.role, action));
}

export function requireConfirmedEmail({ user }) {
  if (!user.emailVerified) throw new ApiError("email_unverified");
}
