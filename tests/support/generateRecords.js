import { EMPTY_RECORDS } from "../../src/domain/records";
import { createRandom } from "./random";

const WORDS = "record review staff policy audit sample calibrate monitor train document".split(" ");
const TASK_STATUSES = ["open", "in_progress", "submitted", "accepted", "accepted", "rejected"];
const INSTANT = "2027-01-04T09:30:00.123456Z";
const MEMBER_COUNT = 30;
const REQUIREMENTS_PER_CHAPTER = 50;
const CHAPTERS_PER_STANDARD = 10;
const TASKS_PER_REQUIREMENT = 2;
const EVENTS_PER_TASK = 3;

/**
 * Returns an organisation's records, as Maps by id, with two tasks per requirement and three
 * history events per task. The first member is the owner.
 */
export function generateRecords({ requirementCount, seed = 1 }) {
  const { createId, getInteger, pick } = createRandom(seed);
  const records = Object.fromEntries(Object.keys(EMPTY_RECORDS).map((name) => [name, new Map()]));
  const createText = (wordCount) => Array.from({ length: wordCount }, () => pick(WORDS)).join(" ");

  function addRecords(collection, count, createFields) {
    return Array.from({ length: Math.ceil(count) }, (_, index) => {
      const id = createId();
      const record = { id, ...createFields(index, id) };
      records[collection].set(id, record);
      return record;
    });
  }

  const [{ id: orgId }] = addRecords("organisations", 1, () => ({
    name: "City Lab",
    sector: "lab",
    timeZone: "UTC",
  }));
  const members = addRecords("members", MEMBER_COUNT, (index, userId) => ({
    orgId,
    userId,
    displayName: createText(2),
    role: index === 0 ? "owner" : "member",
    status: "active",
  }));
  const origin = { orgId, createdBy: members[0].id, createdAt: INSTANT, updatedAt: INSTANT };
  const chapterCount = requirementCount / REQUIREMENTS_PER_CHAPTER;
  const standards = addRecords("standards", chapterCount / CHAPTERS_PER_STANDARD, (index) => ({
    ...origin,
    template: "custom",
    code: `STD ${index}`,
    title: createText(4),
    version: "",
  }));
  const chapters = addRecords("chapters", chapterCount, (order) => ({
    standardId: standards[Math.floor(order / CHAPTERS_PER_STANDARD)].id,
    code: String(order),
    title: createText(4),
    order,
  }));
  const requirements = addRecords("requirements", requirementCount, (order) => {
    const chapter = chapters[Math.floor(order / REQUIREMENTS_PER_CHAPTER)];
    return {
      standardId: chapter.standardId,
      chapterId: chapter.id,
      code: `${chapter.code}.${order}`,
      text: createText(20),
      applicable: true,
      notApplicableReason: null,
      order,
    };
  });
  const tasks = addRecords("tasks", requirementCount * TASKS_PER_REQUIREMENT, () => ({
    ...origin,
    requirementIds: [pick(requirements).id],
    title: createText(5),
    description: createText(12),
    assigneeId: pick(members).id,
    dueDate: new Date(Date.UTC(2027, 0, getInteger(365))).toISOString().slice(0, 10),
    priority: "med",
    status: pick(TASK_STATUSES),
    submissionEventId: null,
    submittedBy: null,
    recurrence: null,
    previousTaskId: null,
  }));
  addRecords("taskEvents", tasks.length * EVENTS_PER_TASK, (sequence) => ({
    taskId: tasks[sequence % tasks.length].id,
    sequence,
    eventType: "comment",
    fromStatus: null,
    toStatus: null,
    comment: createText(4),
    fileName: null,
    changes: [],
    byUserId: pick(members).id,
    at: INSTANT,
    clientTime: INSTANT,
  }));
  return { records, orgId, ownerId: members[0].id };
}
