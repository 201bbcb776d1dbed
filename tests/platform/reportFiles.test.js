import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createReportFiles } from "../../src/platform/reportFiles";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PATH = "user/Audit report - प्रमाण é.pdf";
const REQUEST = {
  url: "https://api.example.com/archive.zip",
  headers: { Authorization: "Bearer token" },
  onProgress: jest.fn(),
};

const rootDirectory = new Directory(Paths.cache, "report-files");
const reportFiles = createReportFiles(rootDirectory);
const printedFile = new File(Paths.cache, "printed.pdf");

beforeEach(() => {
  printedFile.write("%PDF");
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await reportFiles.deletePath("user");
});

test("a page is printed on A4", async () => {
  await reportFiles.printFile(PATH, "<h1>Report</h1>");
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: "<h1>Report</h1>",
    width: 595,
    height: 842,
  });
});

test("a printed file is shared under its own name and type", async () => {
  await reportFiles.printFile(PATH, "");
  await reportFiles.shareFile(PATH, "application/pdf");

  const [uri, options] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, await file.text(), options]).toEqual([
    "Audit report - प्रमाण é.pdf",
    "%PDF",
    { mimeType: "application/pdf" },
  ]);
});

test("printing leaves no temporary file", async () => {
  await reportFiles.printFile(PATH, "");
  expect(printedFile.exists).toBe(false);
});

test("a download sends its headers", async () => {
  const downloadFileAsync = jest.spyOn(File, "downloadFileAsync");
  await reportFiles.downloadFile(PATH, REQUEST);
  expect(downloadFileAsync.mock.lastCall[2].headers).toEqual(REQUEST.headers);
});

test("a download reports the bytes that it has written", async () => {
  await reportFiles.downloadFile(PATH, REQUEST);
  expect(REQUEST.onProgress).toHaveBeenLastCalledWith(new File(rootDirectory, PATH).size);
});

test("an aborted download rejects", async () => {
  const controller = new AbortController();
  controller.abort();
  const download = reportFiles.downloadFile(PATH, { ...REQUEST, signal: controller.signal });
  await expect(download).rejects.toMatchObject({ name: "AbortError" });
});
