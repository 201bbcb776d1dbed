import { createHttpClient } from "./httpClient";

/**
 * @typedef {object} RequestOptions
 * @property {string} [idempotencyKey]
 * @property {string} [clientTime] When the user acted, as an ISO instant.
 * @property {AbortSignal} [signal]
 * @property {(fraction: number) => void} [onProgress]
 */

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * The type parameters of these call signatures are names of schemas in server/openapi.json.
 *
 * @template {keyof Schemas} Body
 * @template {keyof Schemas} Result
 * @typedef {(body: Schemas[Body], options?: RequestOptions) => Promise<Schemas[Result]>} Send
 */

/**
 * @template {keyof Schemas} Body
 * @template {keyof Schemas} Result
 * @typedef {(id: string, body: Schemas[Body], options?: RequestOptions) =>
 *   Promise<Schemas[Result]>} SendById
 */

/**
 * @template {keyof Schemas} Result
 * @typedef {(id: string, options?: RequestOptions) => Promise<Schemas[Result]>} CallById
 */

/** @typedef {(id: string, options?: RequestOptions) => Promise<null>} DeleteById */

/** @typedef {(id: string, options: {signal}) => Promise<{fileName, bytes: Uint8Array}>} DownloadById */

function createForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}

/** Creates the API client, with calls grouped by resource. See createHttpClient for `settings`. */
export function createApi(settings) {
  const http = createHttpClient(settings);

  return {
    accounts: {
      /** @type {Send<"SignUp", "SignedIn">} */
      signUp: (body) => http.post("/auth/signup", body),
      /** @type {Send<"Login", "SignedIn">} */
      logIn: (body) => http.post("/auth/login", body),
      /** @type {(body: Schemas["CodeRequest"]) => Promise<null>} */
      requestCode: (body) => http.post("/auth/code", body),
      /** @type {Send<"CodeVerification", "SignedIn">} */
      verifyCode: (body) => http.post("/auth/verify", body),
      /** @type {Send<"PasswordReset", "SignedIn">} */
      resetPassword: (body) => http.post("/auth/password-reset", body),
      /** @type {() => Promise<null>} */
      logOut: () => http.post("/auth/logout"),
      /** @type {() => Promise<Schemas["UserRecord"]>} */
      getUser: () => http.get("/me"),
      /** @type {Send<"UserUpdate", "UserRecord">} */
      updateUser: (body) => http.patch("/me", body),
      /** @type {() => Promise<null>} */
      deleteUser: () => http.delete("/me"),
      /** @type {Send<"PasswordChange", "UserRecord">} */
      changePassword: (body) => http.post("/auth/password-change", body),
      /** @type {() => Promise<Schemas["Assignments"]>} */
      listAssignments: () => http.get("/me/assignments"),
    },
    organisations: {
      /** @type {() => Promise<Schemas["OrganisationSummary"][]>} */
      list: () => http.get("/orgs"),
      /** @type {Send<"OrganisationCreate", "OrganisationSummary">} */
      create: (body, options) => http.post("/orgs", body, options),
      /** @type {SendById<"OrganisationUpdate", "OrganisationRecord">} */
      update: (orgId, body, options) => http.patch(`/orgs/${orgId}`, body, options),
      /** @type {DeleteById} */
      delete: (orgId) => http.delete(`/orgs/${orgId}`),
      /** @type {CallById<"Dashboard">} */
      getDashboard: (orgId, options) => http.get(`/orgs/${orgId}/dashboard`, undefined, options),
      /** @type {(orgId, cursor?: string, options?: RequestOptions) => Promise<Schemas["ChangePage"]>} */
      getChanges: (orgId, cursor, options) =>
        http.get(`/orgs/${orgId}/changes`, { cursor }, options),
      /** @type {(orgId: string, cursor?: string) => Promise<Schemas["ActivityPage"]>} */
      getActivity: (orgId, cursor) => http.get(`/orgs/${orgId}/activity`, { cursor }),
      /** @type {(orgId, options: {signal, onChunk: (chunk: Uint8Array) => void}) => Promise<Response>} */
      readEvents: (orgId, options) => http.readStream(`/orgs/${orgId}/events`, options),
    },
    members: {
      /** @type {(orgId, userId, body: Schemas["MemberUpdate"]) => Promise<Schemas["MemberRecord"]>} */
      update: (orgId, userId, body) => http.patch(`/orgs/${orgId}/members/${userId}`, body),
      /** @type {(orgId: string, userId: string) => Promise<null>} */
      delete: (orgId, userId) => http.delete(`/orgs/${orgId}/members/${userId}`),
    },
    invites: {
      /** @type {() => Promise<Schemas["ReceivedInvite"][]>} */
      listReceived: () => http.get("/invites"),
      /** @type {SendById<"InviteCreate", "InviteRecord">} */
      create: (orgId, body) => http.post(`/orgs/${orgId}/invites`, body),
      /** @type {CallById<"OrganisationSummary">} */
      accept: (inviteId) => http.post(`/invites/${inviteId}/accept`),
      /** @type {DeleteById} */
      decline: (inviteId) => http.post(`/invites/${inviteId}/decline`),
      /** @type {CallById<"InviteRecord">} */
      resend: (inviteId) => http.post(`/invites/${inviteId}/resend`),
      /** @type {DeleteById} */
      delete: (inviteId) => http.delete(`/invites/${inviteId}`),
    },
    standards: {
      /** @type {SendById<"StandardCreate", "StandardRecord">} */
      create: (orgId, body, options) => http.post(`/orgs/${orgId}/standards`, body, options),
      /** @type {SendById<"StandardUpdate", "StandardRecord">} */
      update: (standardId, body, options) => http.patch(`/standards/${standardId}`, body, options),
      /** @type {DeleteById} */
      delete: (standardId, options) => http.delete(`/standards/${standardId}`, options),
      /** @type {SendById<"StandardImport", "ImportCounts">} */
      importRequirements: (standardId, body, options) =>
        http.post(`/standards/${standardId}/import`, body, options),
      /** @type {SendById<"StandardCopy", "StandardRecord">} */
      copy: (standardId, body, options) =>
        http.post(`/standards/${standardId}/copy`, body, options),
    },
    imports: {
      /** @type {(fields: object) => Promise<Schemas["ImportPreview"]>} */
      preview: (fields) => http.post("/imports/preview", createForm(fields)),
    },
    chapters: {
      /** @type {SendById<"ChapterCreate", "ChapterRecord">} */
      create: (standardId, body, options) =>
        http.post(`/standards/${standardId}/chapters`, body, options),
      /** @type {SendById<"ChapterUpdate", "ChapterRecord">} */
      update: (chapterId, body, options) => http.patch(`/chapters/${chapterId}`, body, options),
      /** @type {DeleteById} */
      delete: (chapterId, options) => http.delete(`/chapters/${chapterId}`, options),
    },
    requirements: {
      /** @type {SendById<"RequirementCreate", "RequirementRecord">} */
      create: (chapterId, body, options) =>
        http.post(`/chapters/${chapterId}/requirements`, body, options),
      /** @type {SendById<"RequirementUpdate", "RequirementRecord">} */
      update: (requirementId, body, options) =>
        http.patch(`/requirements/${requirementId}`, body, options),
      /** @type {DeleteById} */
      delete: (requirementId, options) => http.delete(`/requirements/${requirementId}`, options),
    },
    tasks: {
      /** @type {SendById<"TaskCreate", "TaskRecord">} */
      create: (orgId, body, options) => http.post(`/orgs/${orgId}/tasks`, body, options),
      /** @type {SendById<"TaskUpdate", "TaskRecord">} */
      update: (taskId, body, options) => http.patch(`/tasks/${taskId}`, body, options),
      /** @type {DeleteById} */
      delete: (taskId, options) => http.delete(`/tasks/${taskId}`, options),
      /** @type {SendById<"TaskBatchCreate", "BatchCreateCounts">} */
      createBatch: (orgId, body, options) => http.post(`/orgs/${orgId}/tasks/batch`, body, options),
      /** @type {SendById<"TaskBatchUpdate", "BatchUpdateCounts">} */
      updateBatch: (orgId, body, options) =>
        http.patch(`/orgs/${orgId}/tasks/batch`, body, options),
      /** @type {SendById<"TaskTransition", "TaskRecord">} */
      transition: (taskId, body, options) =>
        http.post(`/tasks/${taskId}/transition`, body, options),
      /** @type {SendById<"CommentCreate", "TaskEventRecord">} */
      addComment: (taskId, body, options) => http.post(`/tasks/${taskId}/comments`, body, options),
    },
    training: {
      /** @type {SendById<"TrainingSessionCreate", "TrainingSessionRecord">} */
      create: (orgId, body, options) =>
        http.post(`/orgs/${orgId}/training-sessions`, body, options),
      /** @type {SendById<"TrainingSessionUpdate", "TrainingSessionRecord">} */
      update: (sessionId, body, options) =>
        http.patch(`/training-sessions/${sessionId}`, body, options),
      /** @type {DeleteById} */
      delete: (sessionId, options) => http.delete(`/training-sessions/${sessionId}`, options),
      /** @type {(sessionId, userId, body: Schemas["AttendanceUpdate"], options?: RequestOptions) => Promise<Schemas["AttendanceRecord"]>} */
      markAttendance: (sessionId, userId, body, options) =>
        http.put(`/training-sessions/${sessionId}/attendance/${userId}`, body, options),
      /** @type {SendById<"GroupAttendance", "MarkedCount">} */
      markGroupPresent: (sessionId, body, options) =>
        http.post(`/training-sessions/${sessionId}/mark-present`, body, options),
      /** @type {SendById<"FeedbackCreate", "FeedbackRecord">} */
      addFeedback: (sessionId, body, options) =>
        http.post(`/training-sessions/${sessionId}/feedback`, body, options),
    },
    audits: {
      /** @type {SendById<"AuditCreate", "AuditRecord">} */
      create: (orgId, body, options) => http.post(`/orgs/${orgId}/audits`, body, options),
      /** @type {SendById<"AuditUpdate", "AuditRecord">} */
      update: (auditId, body, options) => http.patch(`/audits/${auditId}`, body, options),
      /** @type {DeleteById} */
      delete: (auditId, options) => http.delete(`/audits/${auditId}`, options),
      /** @type {SendById<"AuditClosure", "AuditRecord">} */
      close: (auditId, body, options) => http.post(`/audits/${auditId}/close`, body, options),
      /** @type {SendById<"MeetingUpdate", "MeetingRecord">} */
      updateMeeting: (meetingId, body, options) =>
        http.patch(`/audit-meetings/${meetingId}`, body, options),
      /** @type {(auditId, requirementId, body: Schemas["ChecklistUpdate"], options?: RequestOptions) => Promise<Schemas["ChecklistResultRecord"]>} */
      setChecklistResult: (auditId, requirementId, body, options) =>
        http.put(`/audits/${auditId}/checklist/${requirementId}`, body, options),
    },
    findings: {
      /** @type {SendById<"FindingCreate", "FindingRecord">} */
      create: (auditId, body, options) => http.post(`/audits/${auditId}/findings`, body, options),
      /** @type {SendById<"FindingUpdate", "FindingRecord">} */
      update: (findingId, body, options) => http.patch(`/findings/${findingId}`, body, options),
      /** @type {DeleteById} */
      delete: (findingId, options) => http.delete(`/findings/${findingId}`, options),
      /** @type {SendById<"TaskCreate", "TaskRecord">} */
      createCorrectiveTask: (findingId, body, options) =>
        http.post(`/findings/${findingId}/corrective-task`, body, options),
    },
    reports: {
      /** @type {DownloadById} */
      getAuditReport: (auditId, options) =>
        http.downloadAttachment(`/audits/${auditId}/report.html`, options),
      /** @type {DownloadById} */
      getTrainingRecord: (sessionId, options) =>
        http.downloadAttachment(`/training-sessions/${sessionId}/report.html`, options),
      /** @type {DownloadById} */
      getGapReport: (standardId, options) =>
        http.downloadAttachment(`/standards/${standardId}/gap-report.xlsx`, options),
      /** @type {(scope: {standardId, chapterId?}, options?: RequestOptions) => Promise<Schemas["ArchiveSummary"]>} */
      getArchiveSummary: ({ standardId, chapterId }, options) =>
        http.get(`/standards/${standardId}/evidence-archive`, { chapterId }, options),
      /** @type {(scope: {standardId, chapterId?}, options: {signal, download, onProgress}) => Promise<void>} */
      downloadArchive({ standardId, chapterId }, options) {
        const query = chapterId ? `?chapterId=${chapterId}` : "";
        const path = `/standards/${standardId}/evidence-archive.zip${query}`;
        return http.downloadToFile(path, options);
      },
    },
    evidence: {
      /** @type {(taskId, fields, options?: RequestOptions) => Promise<Schemas["EvidenceRecord"]>} */
      upload: (taskId, fields, options) =>
        http.post(`/tasks/${taskId}/evidence`, createForm(fields), options),
      /** @type {(evidenceId: string, eventId: string, options?: RequestOptions) => Promise<null>} */
      delete: (evidenceId, eventId, options) =>
        http.delete(`/evidence/${evidenceId}`, { ...options, params: { eventId } }),
      /** @type {(evidence: Schemas["EvidenceRecord"]) => Promise<Uint8Array>} */
      download: ({ blobUrl, sizeBytes }) => http.downloadBytes(blobUrl, sizeBytes),
    },
  };
}
