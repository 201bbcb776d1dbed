import { createAudit } from "../../dev/stack/auditSetup";
import { seedStandard } from "./seed";

/** A planned audit, led by the Auditor, of a new standard. The result has its `requirements`. */
export async function seedAudit(team, { chapters, ...values } = {}) {
  const standard = await seedStandard(team, chapters && { chapters });
  const audit = await createAudit(team.owner, team.orgId, {
    standardIds: [standard.id],
    leadAuditorId: team.auditor.id,
    ...values,
  });
  return { ...audit, requirements: standard.requirements };
}

/** `chapterCount` chapters for seedAudit, whose requirements have codes from "1.1" on. */
export function createChapters(chapterCount, requirementCount) {
  return Array.from({ length: chapterCount }, (_, chapterIndex) => ({
    code: String(chapterIndex + 1),
    title: `Chapter ${chapterIndex + 1}`,
    requirements: Array.from({ length: requirementCount }, (__, index) => ({
      code: `${chapterIndex + 1}.${index + 1}`,
      text: "Keep records.",
    })),
  }));
}
