import { describeChanges } from "./describeChanges";
import { createRecordGuard } from "./guards";

export const organisationMutations = {
  updateOrganisation: {
    getError: createRecordGuard("manage_organisation", "organisations"),
    getMetadata: (records, { id }) => ({
      subjectName: records.organisations.get(id).name,
      scopeIds: [id],
    }),
    apply: (draft, { id, changes }) => draft.update("organisations", id, changes),
    send: (api, { id, changes, baseValues }, options) =>
      api.organisations.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit organisation", details: describeChanges(changes) }),
  },
};
