import { filterRecords } from "../../src/domain/records";
import { createId } from "../stack/createId";
import { getMembership } from "./access";
import { ApiError } from "./errors";
import { runMutation } from "./mutationRoutes";

function copyStandard(context) {
  const { database, user, records, params, body } = context;
  const target = getMembership(database, user, body.orgId);
  if (!records.standards.has(params.id)) throw new ApiError("not_found");
  const { template, code, title, version } = records.standards.get(params.id);
  const listParts = (collection) =>
    filterRecords(collection, ({ standardId }) => standardId === params.id).sort(
      (first, second) => first.order - second.order,
    );

  const chaptersBySourceId = new Map(
    listParts(records.chapters).map((chapter) => [chapter.id, { ...chapter, id: createId() }]),
  );
  const requirements = listParts(records.requirements).map((requirement) => ({
    ...requirement,
    id: createId(),
    chapterId: chaptersBySourceId.get(requirement.chapterId).id,
  }));
  const chapters = [...chaptersBySourceId.values()];
  const { id = createId() } = body;
  const payload = { id, template, code, title, version, chapters, requirements };
  runMutation({ ...context, ...target }, "createStandard", payload);
  return database.getRecords(target.orgId).standards.get(id);
}

export const COPY_ROUTES = {
  "POST /standards/:id/copy": { status: 201, handle: copyStandard },
};
