import { createChapterResolver } from "../../domain/chapters";
import { createImportBody, planImport } from "../../domain/importPlan";
import {
  findStarter,
  getStarterTitle,
  removeStaleStarterPrefix,
} from "../../domain/standardTemplates";
import { AppError } from "../../lib/AppError";
import { selectStandardChapters, selectStandardRequirements } from "../selectors/requirements";
import { selectIsWaiting } from "../selectors/sync";

export function createStandardActions({ services, engine, writer }) {
  const { enqueueCreation, createUpdateAction } = writer;
  const updateStandard = createUpdateAction("updateStandard", "standards");

  /** `chapters` are {id, code, title} and `requirements` are {id, chapterId, code, text}. */
  async function importRequirements(standardId, { chapters, requirements }) {
    await writer.enqueue("importRequirements", { id: standardId, chapters, requirements });
    const { title } = writer.getRecord("standards", standardId);
    const allRequirements = selectStandardRequirements(engine.store.getState(), standardId);
    await updateStandard(standardId, { title: removeStaleStarterPrefix(title, allRequirements) });
  }

  /** Each of `requirements` ({code, text}) goes to the one of `chapters` that prefixes its code. */
  function createStandard({ template, code, title, version, chapters = [], requirements = [] }) {
    const newChapters = chapters.map((chapter) => ({ ...chapter, id: services.createId() }));
    const resolveChapter = createChapterResolver(newChapters);
    return enqueueCreation("createStandard", {
      template,
      code,
      title,
      version,
      chapters: newChapters,
      requirements: requirements.map((requirement) => ({
        ...requirement,
        id: services.createId(),
        chapterId: resolveChapter(requirement.code).id,
      })),
    });
  }

  /** Adds the entries of the standard's starter checklist whose codes it lacks. */
  async function addStarterChecklist(standardId) {
    const state = engine.store.getState();
    const standard = writer.getRecord("standards", standardId);
    const requirements = selectStandardRequirements(state, standardId);
    const starter = findStarter(standard, requirements);
    if (!starter) return;
    const chapters = selectStandardChapters(state, standardId);
    const plan = planImport({ rows: starter.missingRequirements, chapters, requirements });
    // The title comes first, so that a failed second write leaves no unlabelled starter text.
    await updateStandard(standardId, { title: getStarterTitle(standard.title) });
    await importRequirements(standardId, createImportBody(plan, services.createId));
  }

  /** Needs a connection. Calls with the same `attemptId` and `orgId` make one copy. */
  async function copyStandard(standardId, orgId, attemptId) {
    // The server copies what it has, which would leave out the unsent changes.
    if (selectIsWaiting(engine.store.getState(), standardId)) throw new AppError("changes_unsent");
    const idempotencyKey = `${attemptId}/${orgId}`;
    await engine.api.standards.copy(standardId, { orgId }, { idempotencyKey });
    engine.organisationList.refresh();
  }

  return {
    createStandard,
    copyStandard,
    addStarterChecklist,
    updateStandard,
    deleteStandard: (id) => writer.enqueue("deleteStandard", { id }),

    createChapter: (standardId, { code, title }) =>
      enqueueCreation("createChapter", { standardId, code, title }),
    updateChapter: createUpdateAction("updateChapter", "chapters"),
    deleteChapter: (id) => writer.enqueue("deleteChapter", { id }),

    createRequirement: (chapterId, { code, text }) =>
      enqueueCreation("createRequirement", { chapterId, code, text }),
    updateRequirement: createUpdateAction("updateRequirement", "requirements"),
    deleteRequirement: (id) => writer.enqueue("deleteRequirement", { id }),
    importRequirements,
  };
}
