import { isLastOwner } from "../../src/domain/permissions";
import {
  emailSchema,
  newPasswordSchema,
  passwordResetSchema,
  profileSchema,
  signUpSchema,
} from "../../src/domain/validation";
import { createId } from "../stack/createId";
import { findMember } from "./access";
import { ApiError, parseBody } from "./errors";
import { updateMember } from "./memberRoutes";

const toPublicUser = ({ password, ...user }) => ({ ...user, hasPassword: Boolean(password) });
const parseEmail = (body) => parseBody(emailSchema, body).email;

function findUserByEmail(database, email) {
  return [...database.usersById.values()].find((user) => user.email === email);
}

function createUser({ database, now }, values) {
  const user = {
    id: createId(),
    displayName: "",
    emailVerified: false,
    digestEnabled: true,
    createdAt: now,
    ...values,
  };
  database.usersById.set(user.id, user);
  return user;
}

function sendCode(database, email) {
  const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, "0");
  database.codeByEmail.set(email, code);
  database.mailbox.setState(({ messages }) => ({ messages: [...messages, { to: email, code }] }));
}

/** Consumes the code, and returns the confirmed account, which is created if it does not exist. */
function redeemCode(context) {
  const { database, body } = context;
  const email = parseEmail(body);
  if (database.codeByEmail.get(email) !== body.code) throw new ApiError("invalid_code");
  database.codeByEmail.delete(email);
  const user = findUserByEmail(database, email) ?? createUser(context, { email });
  return Object.assign(user, { emailVerified: true });
}

function startSession(database, user, token = createId()) {
  database.userIdByToken.set(token, user.id);
  return { token, user: toPublicUser(user) };
}

function signUp(context) {
  const { database, body } = context;
  const values = parseBody(signUpSchema, body);
  if (findUserByEmail(database, values.email)) throw new ApiError("email_taken");
  sendCode(database, values.email);
  return startSession(database, createUser(context, values));
}

function logIn({ database, body }) {
  const user = findUserByEmail(database, parseEmail(body));
  if (!user?.password || user.password !== body.password) throw new ApiError("invalid_credentials");
  return startSession(database, user);
}

function verifyCode(context) {
  const user = redeemCode(context);
  return startSession(context.database, user, user === context.user ? context.token : undefined);
}

function resetPassword(context) {
  const { password } = parseBody(passwordResetSchema, context.body);
  return startSession(context.database, Object.assign(redeemCode(context), { password }));
}

function logOut({ database, token }) {
  database.userIdByToken.delete(token);
  database.notify(null);
}

function changeEmail(database, user, email) {
  if ((findUserByEmail(database, email) ?? user) !== user) throw new ApiError("email_taken");
  user.email = email;
  sendCode(database, email);
}

function updateUser({ database, user, body }) {
  if (body.email !== undefined) changeEmail(database, user, parseEmail(body));
  if (body.displayName !== undefined) Object.assign(user, parseBody(profileSchema, body));
  user.digestEnabled = body.digestEnabled ?? user.digestEnabled;
  const { id, displayName, email } = user;
  for (const orgId of database.listOrgIds()) {
    database.commit(orgId, (draft) => draft.update("members", id, { displayName, email }));
  }
  return toPublicUser(user);
}

function endSessions(database, user, keptToken) {
  for (const [token, userId] of database.userIdByToken) {
    if (userId === user.id && token !== keptToken) database.userIdByToken.delete(token);
  }
  database.notify(null);
}

function changePassword({ database, user, token, body }) {
  const { newPassword } = parseBody(newPasswordSchema, body);
  if (user.password && user.password !== body.currentPassword) throw new ApiError("wrong_password");
  user.password = newPassword;
  endSessions(database, user, token);
  return toPublicUser(user);
}

function deleteUser({ database, user }) {
  const organisationNames = database.listOrgIds().flatMap((orgId) => {
    const { members, organisations } = database.getRecords(orgId);
    return isLastOwner([...members.values()], user.id) ? organisations.get(orgId).name : [];
  });
  if (organisationNames.length > 0) throw new ApiError("last_owner", { organisationNames });

  endSessions(database, user);
  database.usersById.delete(user.id);
  database.codeByEmail.delete(user.email);
  for (const orgId of database.listOrgIds()) {
    if (findMember(database, orgId, user.id)) {
      const records = database.getRecords(orgId);
      updateMember(
        { database, orgId, records, params: { userId: user.id } },
        { status: "removed" },
      );
    }
    database.commit(orgId, (draft) => {
      draft.update("members", user.id, { email: null });
      draft.removeWhere(
        "invites",
        (item) => user.emailVerified && item.invitedEmail === user.email,
      );
    });
  }
}

export const ACCOUNT_ROUTES = {
  "POST /auth/signup": { access: "public", status: 201, handle: signUp },
  "POST /auth/login": { access: "public", handle: logIn },
  "POST /auth/code": {
    access: "public",
    handle: ({ database, body }) => sendCode(database, parseEmail(body)),
  },
  "POST /auth/verify": { access: "public", handle: verifyCode },
  "POST /auth/password-reset": { access: "public", handle: resetPassword },
  "POST /auth/password-change": { access: "user", handle: changePassword },
  "POST /auth/logout": { access: "user", handle: logOut },
  "GET /me": { access: "user", handle: ({ user }) => toPublicUser(user) },
  "PATCH /me": { access: "user", handle: updateUser },
  "DELETE /me": { access: "user", handle: deleteUser },
};
