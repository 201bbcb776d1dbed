import { Directory, File, Paths } from "expo-file-system";

import { createFileStore } from "../../src/platform/fileStore";

const BYTES = new Uint8Array([1, 2, 3]);
const rootDirectory = new Directory(Paths.document, "store");
const fileStore = createFileStore(rootDirectory);

async function readBytes(path) {
  return new File(await fileStore.getUri(path)).bytes();
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deletePath("");
});

test("writeFile creates missing parent directories", async () => {
  await fileStore.writeFile("user/org/a.pdf", BYTES);
  expect(await readBytes("user/org/a.pdf")).toEqual(BYTES);
});

test("writeFile replaces an existing file", async () => {
  await fileStore.writeFile("a.pdf", new Uint8Array([9]));
  await fileStore.writeFile("a.pdf", BYTES);
  expect(await readBytes("a.pdf")).toEqual(BYTES);
});

test("a copy outlives a purge of its source", async () => {
  const sourceFile = new File(Paths.cache, "picked.jpg");
  sourceFile.write(BYTES);
  await fileStore.copyFile(sourceFile.uri, "user/photo.jpg");
  sourceFile.delete();
  expect(await readBytes("user/photo.jpg")).toEqual(BYTES);
});

test("a copy that fails midway rejects and leaves no file", async () => {
  jest.spyOn(File.prototype, "copy").mockImplementation(async (destination) => {
    destination.write(new Uint8Array([1]));
    throw new Error("ENOSPC");
  });
  await expect(fileStore.copyFile("file:///picked.jpg", "photo.jpg")).rejects.toThrow("ENOSPC");
  expect(await fileStore.listFiles("")).toEqual([]);
});

test("getUri is null for a missing file", async () => {
  expect(await fileStore.getUri("missing.pdf")).toBeNull();
});

test("deletePath removes one file", async () => {
  await fileStore.writeFile("org/a.pdf", BYTES);
  await fileStore.writeFile("org/b.pdf", BYTES);
  await fileStore.deletePath("org/a.pdf");
  expect(await fileStore.listFiles("")).toMatchObject([{ path: "org/b.pdf" }]);
});

test("deletePath removes a directory with its contents", async () => {
  await fileStore.writeFile("org/task/a.pdf", BYTES);
  await fileStore.deletePath("org");
  expect(await fileStore.getUri("org/task/a.pdf")).toBeNull();
});

test("deletePath accepts a missing path", async () => {
  await expect(fileStore.deletePath("missing")).resolves.toBeUndefined();
});

test("listFiles is recursive and gives paths relative to the store", async () => {
  await fileStore.writeFile("user/org/प्रमाण पत्र #1.pdf", BYTES);
  await fileStore.writeFile("other/b.pdf", BYTES);
  expect(await fileStore.listFiles("user")).toEqual([
    { path: "user/org/प्रमाण पत्र #1.pdf", sizeBytes: 3, modifiedAt: expect.any(Number) },
  ]);
});

test("listFiles is empty for a missing directory", async () => {
  expect(await fileStore.listFiles("missing")).toEqual([]);
});

test("createUploadPart gives React Native's FormData descriptor", async () => {
  await fileStore.writeFile("user/a.pdf", BYTES);
  expect(await fileStore.createUploadPart("user/a.pdf", "application/pdf")).toEqual({
    uri: await fileStore.getUri("user/a.pdf"),
    name: "a.pdf",
    type: "application/pdf",
  });
});

test("createUploadPart is null for a missing file", async () => {
  expect(await fileStore.createUploadPart("missing.pdf", "application/pdf")).toBeNull();
});
