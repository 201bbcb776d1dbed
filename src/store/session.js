import { createSyncEngine } from "../sync/engine";
import { createFormDrafts } from "../sync/formDrafts";
import { createActivityActions } from "./actions/activity";
import { createAuditActions } from "./actions/audits";
import { createEvidenceActions } from "./actions/evidence";
import { createImportActions } from "./actions/imports";
import { createMemberActions } from "./actions/members";
import { createMutationWriter } from "./actions/mutationWriter";
import { createOrganisationActions } from "./actions/organisations";
import { createReportActions } from "./actions/reports";
import { createSettingsActions } from "./actions/settings";
import { createStandardActions } from "./actions/standards";
import { createSyncActions } from "./actions/sync";
import { createTaskBatchActions } from "./actions/taskBatches";
import { createTaskActions } from "./actions/tasks";
import { createTrainingActions } from "./actions/training";

/** The store and the actions of one signed-in user. */
export function createSession({ services, token, userId, onUnauthenticated }) {
  const getToken = () => token;
  const engine = createSyncEngine({ services, userId, getToken, onUnauthenticated });
  const drafts = createFormDrafts({ store: engine.store, services, userId });
  const context = { services, engine, writer: createMutationWriter(engine, services) };
  const { recoverCapturedPhotos, ...evidenceActions } = createEvidenceActions(context);
  const { deleteReportFiles, ...reportActions } = createReportActions(context);

  return {
    userId,
    getToken,
    store: engine.store,
    api: engine.api,
    async start() {
      await drafts.start();
      await engine.start();
      recoverCapturedPhotos();
      deleteReportFiles();
    },
    stop() {
      drafts.stop();
      engine.stop();
    },
    clearCache: () => Promise.all([engine.clearCache(), deleteReportFiles()]),
    eraseUser: () => Promise.all([engine.eraseUser(), drafts.eraseAll(), deleteReportFiles()]),
    actions: {
      ...createSyncActions(context),
      ...createOrganisationActions(context),
      ...createMemberActions(context),
      ...createStandardActions(context),
      ...createImportActions(context),
      ...createTaskActions(context),
      ...createTaskBatchActions(context),
      ...createAuditActions(context),
      ...createTrainingActions(context),
      ...createActivityActions(context),
      ...createSettingsActions(context),
      ...evidenceActions,
      ...reportActions,
      openDraft: drafts.openDraft,
    },
  };
}
