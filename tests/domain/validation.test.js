import {
  codeSchema,
  createTaskSchema,
  emailSchema,
  organisationSchema,
  requirementSchema,
  signUpSchema,
  taskSchema,
} from "../../src/domain/validation";

const TODAY = "2027-01-10";
const TASK = {
  title: "Fire drill",
  description: "",
  requirementIds: [],
  assigneeId: "user",
  dueDate: TODAY,
  priority: "med",
};
const SIGN_UP = { displayName: "Asha", email: "asha@example.com", password: "12345678" };

function getInvalidFields(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ["a title of 2 characters after trimming", { title: " ab " }, ["title"]],
  ["a title of 3 characters", { title: "abc" }, []],
  ["a title of 120 characters", { title: "a".repeat(120) }, []],
  ["a title of 121 characters", { title: "a".repeat(121) }, ["title"]],
  ["no assignee", { assigneeId: null }, ["assigneeId"]],
  ["a due date of yesterday", { dueDate: "2027-01-09" }, ["dueDate"]],
  ["a due date that does not exist", { dueDate: "2027-02-30" }, ["dueDate"]],
  ["51 requirements", { requirementIds: Array(51).fill("id") }, ["requirementIds"]],
])("a new task with %s", (_name, fields, expected) => {
  expect(getInvalidFields(createTaskSchema(TODAY), { ...TASK, ...fields })).toEqual(expected);
});

test("an existing task may keep a due date in the past", () => {
  expect(getInvalidFields(taskSchema, { ...TASK, dueDate: "2020-01-01" })).toEqual([]);
});

test.each([
  ["7 characters", "a".repeat(7), ["password"]],
  ["72 bytes", "a".repeat(72), []],
  ["25 characters of 3 bytes each", "प".repeat(25), ["password"]],
])("a password of %s", (_name, password, expected) => {
  expect(getInvalidFields(signUpSchema, { ...SIGN_UP, password })).toEqual(expected);
});

test("an email address loses its case and surrounding spaces", () => {
  expect(emailSchema.parse({ email: " Quality.Lead@Example.com " })).toEqual({
    email: "quality.lead@example.com",
  });
});

test.each(["12345", "1234567", "12345a"])("the code %s is invalid", (code) => {
  expect(getInvalidFields(codeSchema, { code })).toEqual(["code"]);
});

test("an organisation needs a name of 2 characters and a sector", () => {
  expect(getInvalidFields(organisationSchema, { name: "A" })).toEqual(["name", "sector"]);
});

test("a requirement code stays text", () => {
  expect(requirementSchema.parse({ code: "1.10", text: "Keep records" }).code).toBe("1.10");
});
