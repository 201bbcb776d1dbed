import { createDraft } from "../../domain/records";
import { auditMutations } from "./audits";
import { chapterMutations } from "./chapters";
import { evidenceMutations } from "./evidence";
import { findingMutations } from "./findings";
import { organisationMutations } from "./organisations";
import { requirementMutations } from "./requirements";
import { standardMutations } from "./standards";
import { taskBatchMutations } from "./taskBatches";
import { taskMutations } from "./tasks";
import { trainingMutations } from "./training";

/**
 * One kind of change that works offline. Type names and payloads are stored in the queue, so
 * changing either needs a new queue format version.
 *
 * @typedef {object} MutationDefinition
 * @property {(records, payload, context) => string | null} getError
 *   The error code that the server would answer. `context` is {actor, orgId, today}.
 * @property {(records, payload) => object} getMetadata
 *   `subjectName`, shown to the user; `scopeIds`, the records whose mutations are sent in order;
 *   optional `createdIds`, `usedIds` and `deletedIds`, which order mutations across scopes.
 * @property {(draft, payload, mutation) => void} apply
 *   The local effect. Does nothing if it is already applied or its target is gone.
 * @property {(api, payload, options) => Promise} send `options` are RequestOptions and `orgId`.
 * @property {(payload) => {action: string, details?: string[]}} describe
 *   The change and the text that was typed, in the user's words.
 * @property {(payload, response) => string | null} [getNotice]
 *   What to tell the user about a change that the server applied only in part.
 * @property {boolean} [isUpload] Sent in the upload channel, with `options.file`.
 * @property {boolean} [isDeletion] A `not_found` answer counts as success.
 */

/** @type {Record<string, MutationDefinition>} */
export const MUTATION_DEFINITIONS = {
  ...organisationMutations,
  ...standardMutations,
  ...chapterMutations,
  ...requirementMutations,
  ...taskMutations,
  ...taskBatchMutations,
  ...evidenceMutations,
  ...auditMutations,
  ...findingMutations,
  ...trainingMutations,
};

export function applyMutations(records, mutations) {
  if (mutations.length === 0) return records;
  const draft = createDraft(records);
  for (const mutation of mutations) {
    MUTATION_DEFINITIONS[mutation.type].apply(draft, mutation.payload, mutation);
  }
  return draft.records;
}

export function isUpload(mutation) {
  return MUTATION_DEFINITIONS[mutation.type].isUpload === true;
}

/** Returns {title, details} in the user's words. */
export function describeMutation({ type, payload, subjectName }) {
  const { action, details = [] } = MUTATION_DEFINITIONS[type].describe(payload);
  return { title: `${action} “${subjectName}”`, details: details.filter(Boolean) };
}
