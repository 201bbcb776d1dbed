import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { openFile } from "../../src/platform/openFile";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const storedFile = new File(Paths.cache, "evidence-id");
storedFile.write("%PDF");

const openStoredFile = (fileName = "Fire drill.pdf") =>
  openFile({ uri: storedFile.uri, fileName, mimeType: "application/pdf" });

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => jest.restoreAllMocks());

describe("on Android", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));

  test("grants a viewer read access to the content URI", async () => {
    jest.spyOn(File.prototype, "contentUri", "get").mockReturnValue("content://evidence-id");
    await openStoredFile();
    expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
      data: "content://evidence-id",
      type: "application/pdf",
      flags: 1,
    });
  });

  test("rejects when no app handles the type", async () => {
    startActivityAsync.mockRejectedValueOnce(new Error("No Activity found"));
    await expect(openStoredFile()).rejects.toThrow("No Activity found");
  });
});

describe("on iOS", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  test("shares the content under the evidence's name", async () => {
    let sharedContent;
    shareAsync.mockImplementationOnce(async (uri) => {
      sharedContent = await new File(uri).text();
    });
    await openStoredFile("प्रमाण पत्र é.pdf");
    expect([getSharedFile().name, sharedContent]).toEqual(["प्रमाण पत्र é.pdf", "%PDF"]);
  });

  test("deletes the copy when the sheet closes", async () => {
    await openStoredFile();
    expect(getSharedFile().exists).toBe(false);
  });

  test("a name with path separators stays inside the directory", async () => {
    await openStoredFile("../../queued-files/a.pdf");
    expect(getSharedFile().parentDirectory.name).toBe("shared-file");
  });

  test("a long name fits the file system's limit and keeps its extension", async () => {
    await openStoredFile(`${"प".repeat(250)}.pdf`);
    expect(getSharedFile().name).toBe(`${"प".repeat(59)}.pdf`);
  });
});
