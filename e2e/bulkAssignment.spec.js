import { addMember, createAccount } from "../dev/stack/apiSetup";
import { getButton, getText, pickOption, pickToday } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { addCustomStandard, importFile } from "./support/flows";

const MAX_TAP_COUNT = 70;
const REQUIREMENTS_PER_CHAPTER = 64;
const CHAPTERS = [
  ["AAC", "Admissions", "Anil Kumar"],
  ["COP", "Patient care", "Bina Thomas"],
  ["MOM", "Medicines", "Chitra Iyer"],
  ["PRE", "Patient rights", "Dev Patel"],
  ["IPC", "Infection control", "Esha Singh"],
  ["PSQ", "Quality", "Farid Khan"],
  ["ROM", "Management", "Gita Das"],
  ["FMS", "Facilities", "Hari Menon"],
  ["HRM", "Staff", "Indu Bose"],
  ["IMS", "Information", "Jai Verma"],
].map(([code, title, assigneeName]) => ({ code, title, assigneeName }));

function createRequirementFile() {
  const rows = CHAPTERS.flatMap(({ code, title }) =>
    Array.from(
      { length: REQUIREMENTS_PER_CHAPTER },
      (_, index) =>
        `${title},${code}.${index + 1},Record ${index + 1} of ${title} is kept and reviewed.`,
    ),
  );
  const buffer = Buffer.from(["Chapter,Code,Requirement", ...rows].join("\n"));
  return { name: "requirements.csv", mimeType: "text/csv", buffer };
}

/** Counts every press, and one tap for each field that is filled and each file that is chosen. */
async function startTapCounter(page) {
  let fileCount = 0;
  page.on("filechooser", () => (fileCount += 1));
  const counter = await page.evaluateHandle(() => {
    const counts = { tapCount: 0 };
    for (const type of ["pointerdown", "beforeinput"]) {
      globalThis.addEventListener(type, () => (counts.tapCount += 1), { capture: true });
    }
    return counts;
  });
  return async () => (await counter.jsonValue()).tapCount + fileCount;
}

test(`640 requirements are imported and assigned in at most ${MAX_TAP_COUNT} taps`, async ({
  stack,
  team: { organisation, owner },
  openDashboard,
}) => {
  test.slow();
  const assigneeIds = [];
  for (const { assigneeName } of CHAPTERS) {
    const account = await createAccount(stack, { displayName: assigneeName });
    await addMember(owner, organisation.id, account, "member");
    assigneeIds.push(account.id);
  }
  const page = await openDashboard(owner);
  const getTapCount = await startTapCounter(page);

  await addCustomStandard(page);
  await importFile(page, createRequirementFile(), 640);
  await getButton(page, "Assign tasks").click();
  for (const [index, { title, assigneeName }] of CHAPTERS.entries()) {
    await page.getByRole("checkbox", { name: title }).click();
    await getButton(page, "Create tasks").click();
    await pickOption(page, "Assignee", assigneeName);
    if (index === 0) {
      await pickToday(page, "Due date");
    }
    await getButton(page, "Create").click();
  }
  const tapCount = await getTapCount();

  test.info().annotations.push({ type: "tapCount", description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(getText(page, "No task yet 0")).toBeVisible();
  const readTasks = () => owner.request("GET", `/orgs/${organisation.id}/tasks`);
  await expect.poll(async () => (await readTasks()).length).toBe(640);
  const assigneeIdByRequirementId = new Map(
    (await readTasks()).map(({ requirementIds, assigneeId }) => [requirementIds[0], assigneeId]),
  );
  const [{ id: standardId }] = await owner.request("GET", `/orgs/${organisation.id}/standards`);
  const { chapters, requirements } = await owner.request("GET", `/standards/${standardId}`);
  expect(chapters).toHaveLength(CHAPTERS.length);
  expect(requirements.map(({ id }) => assigneeIdByRequirementId.get(id))).toEqual(
    assigneeIds.flatMap((id) => Array(REQUIREMENTS_PER_CHAPTER).fill(id)),
  );
});
