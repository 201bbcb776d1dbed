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

export function requirePermission({ actor }, action) {
  throwIfError(getPermissionError(actor.role, action));
}

export function requireConfirmedEmail({ user }) {
  if (!user.emailVerified) throw new ApiError("email_unverified");
}
