import { getPermissionError } from "../../domain/permissions";
import { getIds } from "../../lib/arrays";
import { formatCount } from "../../lib/format";
import { removeStandardFromScopes } from "./audits";
import { appendChapters } from "./chapters";
import { describeChanges } from "./describeChanges";
import { createRecordGuard } from "./guards";
import { appendRequirements, listRequirementIds, removeRequirements } from "./requirements";

function getStandardMetadata(records, { id }) {
  return { subjectName: records.standards.get(id).title, scopeIds: [id] };
}

export const standardMutations = {
  createStandard: {
    getError: (records, payload, { actor }) => getPermissionError(actor.role, "edit_standards"),
    getMetadata: (records, { id, title, chapters, requirements = [] }) => ({
      subjectName: title,
      scopeIds: [id],
      createdIds: [id, ...getIds(chapters), ...getIds(requirements)],
    }),
    apply(draft, { chapters, requirements = [], ...values }, { orgId, userId, clientTime }) {
      if (draft.records.standards.has(values.id)) return;
      draft.put("standards", {
        ...values,
        orgId,
        createdBy: userId,
        createdAt: clientTime,
        updatedAt: clientTime,
      });
      appendChapters(draft, values.id, chapters);
      appendRequirements(draft, values.id, requirements);
    },
    send: (api, payload, options) => api.standards.create(options.orgId, payload, options),
    describe: ({ code, version }) => ({ action: "Add standard", details: [code, version] }),
  },

  updateStandard: {
    getError: createRecordGuard("edit_standards", "standards"),
    getMetadata: getStandardMetadata,
    apply: (draft, { id, changes }) => draft.update("standards", id, changes),
    send: (api, { id, changes, baseValues }, options) =>
      api.standards.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit standard", details: describeChanges(changes) }),
  },

  deleteStandard: {
    isDeletion: true,
    getError: createRecordGuard("edit_standards", "standards"),
    getMetadata: (records, { id }) => ({
      ...getStandardMetadata(records, { id }),
      deletedIds: [id, ...listRequirementIds(records, ({ standardId }) => standardId === id)],
    }),
    apply(draft, { id }) {
      removeRequirements(draft, ({ standardId }) => standardId === id);
      draft.removeWhere("chapters", ({ standardId }) => standardId === id);
      draft.remove("standards", id);
      removeStandardFromScopes(draft, id);
    },
    send: (api, { id }, options) => api.standards.delete(id, options),
    describe: () => ({ action: "Delete standard" }),
  },

  importRequirements: {
    getError: createRecordGuard("edit_standards", "standards"),
    getMetadata: (records, payload) => ({
      ...getStandardMetadata(records, payload),
      createdIds: [
        ...getIds(payload.chapters).filter((id) => !records.chapters.has(id)),
        ...getIds(payload.requirements).filter((id) => !records.requirements.has(id)),
      ],
      usedIds: [...new Set(payload.requirements.map(({ chapterId }) => chapterId))],
    }),
    apply(draft, { id, chapters, requirements }) {
      if (!draft.records.standards.has(id)) return;
      chapters.forEach((chapter) => draft.update("chapters", chapter.id, chapter));
      appendChapters(draft, id, chapters);
      requirements.forEach((row) => draft.update("requirements", row.id, row));
      appendRequirements(draft, id, requirements);
    },
    send: (api, { id, ...body }, options) => api.standards.importRequirements(id, body, options),
    describe: ({ requirements }) => ({
      action: `Import ${formatCount(requirements.length, "requirement")} into`,
      details: requirements.map(({ code, text }) => `${code} | ${text}`),
    }),
  },
};
