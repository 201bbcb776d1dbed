import { findUser, getMembership } from "./access";
import { ACCOUNT_ROUTES } from "./accountRoutes";
import { ASSIGNMENT_ROUTES } from "./assignmentRoutes";
import { COPY_ROUTES } from "./copyRoutes";
import { ApiError } from "./errors";
import { MEMBER_ROUTES } from "./memberRoutes";
import { MUTATION_ROUTES } from "./mutationRoutes";
import { ORGANISATION_ROUTES } from "./organisationRoutes";
import { SYNC_ROUTES } from "./syncRoutes";

/**
 * A route is {handle(context), status?, access?}. `access` is "public", "user" or, by default,
 * "member": of the organisation that holds the record `:id`. A result of undefined answers 204.
 */
const ROUTES = Object.entries({
  ...ACCOUNT_ROUTES,
  ...ASSIGNMENT_ROUTES,
  ...ORGANISATION_ROUTES,
  ...MEMBER_ROUTES,
  ...MUTATION_ROUTES,
  ...COPY_ROUTES,
  ...SYNC_ROUTES,
}).map(([template, route]) => ({
  ...route,
  pattern: new RegExp(`^${template.replace(/:\w+/g, "([^/]+)")}$`),
  paramNames: (template.match(/:\w+/g) ?? []).map((placeholder) => placeholder.slice(1)),
}));

function matchRoute(requestLine) {
  const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
  if (!route) {
    throw new ApiError("not_implemented", { message: `The fake API lacks ${requestLine}` });
  }
  const values = requestLine.match(route.pattern).slice(1);
  const params = Object.fromEntries(route.paramNames.map((name, index) => [name, values[index]]));
  return { ...route, params };
}

/** Returns {status, data}, or throws an ApiError. Header names are in lower case. */
export function routeRequest({ method, path, query = {}, headers = {}, body = {} }, environment) {
  const { database } = environment;
  const { handle, params, access = "member", status = 200 } = matchRoute(`${method} ${path}`);
  const token = headers.authorization?.replace("Bearer ", "");
  const user = findUser(database, token);
  if (access !== "public" && !user) throw new ApiError("unauthenticated");
  const membership = access === "member" ? getMembership(database, user, params.id) : {};

  const idempotencyKey = headers["idempotency-key"] && `${user?.id}/${headers["idempotency-key"]}`;
  const storedResponse = database.responseByIdempotencyKey.get(idempotencyKey);
  if (storedResponse) return storedResponse;

  const request = { params, query, body, token, user, clientTime: headers["client-time"] };
  const data = handle({ ...environment, ...membership, ...request });
  const response = { status: data === undefined ? 204 : status, data };
  if (idempotencyKey) database.responseByIdempotencyKey.set(idempotencyKey, response);
  return response;
}
