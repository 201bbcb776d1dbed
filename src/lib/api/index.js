import { createHttpClient } from "./httpClient";

/**
 * @typedef {object} RequestOptions
 * @property {string} [idempotencyKey]
 * @property {string} [clientTime] When the user acted, as an ISO instant.
 * @property {AbortSignal} [signal]
 * @property {(fraction: number) => void} [onProgress]
 */

/** Creates the API client, with calls grouped by resource. See createHttpClient for `settings`. */
export function createApi(settings) {
  const http = createHttpClient(settings);

  return {
    accounts: {
      signUp: (body) => http.post("/auth/signup", body),
      logIn: (body) => http.post("/auth/login", body),
      requestCode: (body) => http.post("/auth/code", body),
      verifyCode: (body) => http.post("/auth/verify", body),
      resetPassword: (body) => http.post("/auth/password-reset", body),
      logOut: () => http.post("/auth/logout"),
      getUser: () => http.get("/me"),
      updateUser: (body) => http.patch("/me", body),
    },
    organisations: {
      list: () => http.get("/orgs"),
      create: (body, options) => http.post("/orgs", body, options),
      update: (orgId, body, options) => http.patch(`/orgs/${orgId}`, body, options),
      delete: (orgId) => http.delete(`/orgs/${orgId}`),
      getDashboard: (orgId, options) => http.get(`/orgs/${orgId}/dashboard`, undefined, options),
      getChanges: (orgId, cursor, options) =>
        http.get(`/orgs/${orgId}/changes`, { cursor }, options),
      readEvents: (orgId, options) => http.readStream(`/orgs/${orgId}/events`, options),
    },
    members: {
      update: (orgId, userId, body) => http.patch(`/orgs/${orgId}/members/${userId}`, body),
      delete: (orgId, userId) => http.delete(`/orgs/${orgId}/members/${userId}`),
    },
    invites: {
      listReceived: () => http.get("/invites"),
      create: (orgId, body) => http.post(`/orgs/${orgId}/invites`, body),
      accept: (inviteId) => http.post(`/invites/${inviteId}/accept`),
      decline: (inviteId) => http.post(`/invites/${inviteId}/decline`),
      resend: (inviteId) => http.post(`/invites/${inviteId}/resend`),
      delete: (inviteId) => http.delete(`/invites/${inviteId}`),
    },
    standards: {
      create: (orgId, body, options) => http.post(`/orgs/${orgId}/standards`, body, options),
      update: (standardId, body, options) => http.patch(`/standards/${standardId}`, body, options),
      delete: (standardId, options) => http.delete(`/standards/${standardId}`, options),
      importRequirements: (standardId, body, options) =>
        http.post(`/standards/${standardId}/import`, body, options),
    },
    chapters: {
      create: (standardId, body, options) =>
        http.post(`/standards/${standardId}/chapters`, body, options),
      update: (chapterId, body, options) => http.patch(`/chapters/${chapterId}`, body, options),
      delete: (chapterId, options) => http.delete(`/chapters/${chapterId}`, options),
    },
    requirements: {
      create: (chapterId, body, options) =>
        http.post(`/chapters/${chapterId}/requirements`, body, options),
      update: (requirementId, body, options) =>
        http.patch(`/requirements/${requirementId}`, body, options),
      delete: (requirementId, options) => http.delete(`/requirements/${requirementId}`, options),
    },
    tasks: {
      create: (orgId, body, options) => http.post(`/orgs/${orgId}/tasks`, body, options),
      update: (taskId, body, options) => http.patch(`/tasks/${taskId}`, body, options),
      delete: (taskId, options) => http.delete(`/tasks/${taskId}`, options),
      reassign: (orgId, body, options) => http.post(`/orgs/${orgId}/tasks/reassign`, body, options),
      transition: (taskId, body, options) =>
        http.post(`/tasks/${taskId}/transition`, body, options),
      addComment: (taskId, body, options) => http.post(`/tasks/${taskId}/comments`, body, options),
    },
    evidence: {
      upload(taskId, fields, options) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, value));
        return http.post(`/tasks/${taskId}/evidence`, form, options);
      },
      delete: (evidenceId, eventId, options) =>
        http.delete(`/evidence/${evidenceId}`, { ...options, params: { eventId } }),
      download: ({ blobUrl, sizeBytes }) => http.downloadBytes(blobUrl, sizeBytes),
    },
  };
}
