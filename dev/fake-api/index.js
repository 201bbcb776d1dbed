import { getDateAtOffset } from "../../src/domain/dates";
import { createId } from "../stack/createId";
import { findMember } from "./access";
import { createDatabase } from "./database";
import { ApiError } from "./errors";
import { routeRequest } from "./router";
import { getReadableRecords } from "./syncRoutes";

/** Drops undefined fields, as JSON does. An upload's `file` is passed through. */
function encodeBody({ file, ...fields } = {}) {
  return { ...JSON.parse(JSON.stringify(fields)), ...(file && { file }) };
}

/**
 * The API, in memory. It has no paging, conflict history, rate limits, checksums or inspection of
 * file content, and every organisation is at `utcOffsetMinutes`. It also serves as the `stack` of
 * dev/stack/apiSetup.js.
 */
export function createFakeApi({
  getNowMs = () => Date.now(),
  utcOffsetMinutes = -new Date().getTimezoneOffset(),
} = {}) {
  const database = createDatabase();

  /** Answers {method, path, query?, headers?, body?} with {status, data: JSON or a stream}. */
  function handleRequest(request) {
    const nowMs = getNowMs();
    const now = new Date(nowMs).toISOString();
    const today = getDateAtOffset(nowMs, utcOffsetMinutes);
    try {
      return routeRequest(request, { database, now, today, utcOffsetMinutes });
    } catch (error) {
      if (error instanceof ApiError) return error.response;
      console.error(error);
      return new ApiError("internal_error").response;
    }
  }

  function createRequester(token) {
    return async function request(method, path, body, extraHeaders = {}) {
      const headers = Object.fromEntries(
        Object.entries(extraHeaders).map(([name, value]) => [name.toLowerCase(), value]),
      );
      if (token) headers.authorization = `Bearer ${token}`;
      const { status, data } = handleRequest({ method, path, headers, body: encodeBody(body) });
      if (status < 300) return data ?? null;
      const error = new Error(`${method} ${path} answered status=${status} code=${data.code}`);
      throw Object.assign(error, { status, code: data.code });
    };
  }

  /** Simulates the server's daily job. A snapshot is {date, compliantCount, applicableCount}. */
  function insertSnapshots(orgId, snapshots) {
    database.commit(orgId, (draft) =>
      snapshots.forEach((item) => draft.put("progressSnapshots", { id: createId(), ...item })),
    );
  }

  const getCode = (email) => database.codeByEmail.get(email.toLowerCase());

  return {
    handleRequest,
    createRequester,
    /** A store of {messages: [{to, code}]}. */
    mailbox: database.mailbox,
    mailReceiver: { waitForCode: async (email) => getCode(email) },
    getCode,
    insertSnapshots,
    getRecords: database.getRecords,
    getReadableRecords: (orgId, userId) =>
      getReadableRecords(database.getRecords(orgId), findMember(database, orgId, userId)),
  };
}
