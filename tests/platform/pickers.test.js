import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import { pickers } from "../../src/platform/pickers";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const pickedFile = new File(Paths.cache, "1F0A.jpg");
pickedFile.write(new Uint8Array(5));

const createResult = (asset) => ({ canceled: false, assets: [{ uri: pickedFile.uri, ...asset }] });

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

describe("takePhoto", () => {
  test("names an unnamed photo after its file", async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(
      createResult({ fileName: null, mimeType: "image/jpeg" }),
    );
    expect(await pickers.takePhoto()).toEqual({
      status: "picked",
      files: [{ uri: pickedFile.uri, fileName: "1F0A.jpg", mimeType: "image/jpeg", sizeBytes: 5 }],
    });
  });

  test("reports the size on disk, not the size before compression", async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(createResult({ fileSize: 30_000_000 }));
    expect((await pickers.takePhoto()).files[0].sizeBytes).toBe(5);
  });

  test("is denied without the camera permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await pickers.takePhoto()).toEqual({ status: "denied", files: [] });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("is denied when the launch call's own permission request is rejected", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    expect(await pickers.takePhoto()).toEqual({ status: "denied", files: [] });
  });

  test("rejects on any other failure", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error("camera unavailable"));
    await expect(pickers.takePhoto()).rejects.toThrow("camera unavailable");
  });
});

describe("pickPhotos", () => {
  test("reports a cancellation", async () => {
    expect(await pickers.pickPhotos(3)).toEqual({ status: "cancelled", files: [] });
  });

  test.each([
    [1, false],
    [3, true],
  ])("selectionLimit=%i sets allowsMultipleSelection=%s", async (selectionLimit, isMultiple) => {
    await pickers.pickPhotos(selectionLimit);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection: isMultiple }),
    );
  });

  test("asks iOS for JPEG in place of HEIC", async () => {
    await pickers.pickPhotos(3);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: "compatible" }),
    );
  });
});

describe("pickDocuments", () => {
  test("keeps the document's own name", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(createResult({ name: "प्रमाण पत्र.pdf" }));
    const { files } = await pickers.pickDocuments(["application/pdf"]);
    expect(files[0].fileName).toBe("प्रमाण पत्र.pdf");
  });

  test("can limit the choice to one document", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(createResult({ name: "list.csv" }));
    await pickers.pickDocuments(["*/*"], { isMultiple: false });
    expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
      type: ["*/*"],
      multiple: false,
    });
  });

  test("gives an untyped document the generic MIME type", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(createResult({ name: "scan" }));
    const { files } = await pickers.pickDocuments(["application/pdf"]);
    expect(files[0].mimeType).toBe("application/octet-stream");
  });
});

describe("getPendingFiles", () => {
  test("recovers a photo taken before the activity was destroyed", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createResult({ fileName: "photo.jpg" }));
    expect(await pickers.getPendingFiles()).toMatchObject([{ fileName: "photo.jpg" }]);
  });

  test.each([null, { canceled: true, assets: null }, { code: "ERR", message: "failed" }])(
    "is empty for the pending result %j",
    async (pendingResult) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
      expect(await pickers.getPendingFiles()).toEqual([]);
    },
  );
});

test("openSystemSettings opens the app's page in Settings", async () => {
  await pickers.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ["cache", false],
  ["document", true],
])("deletePickedFile in the %s directory leaves exists=%s", async (directoryName, exists) => {
  const file = new File(Paths[directoryName], "report.pdf");
  file.write(new Uint8Array(5));
  await pickers.deletePickedFile(file.uri);
  expect(file.exists).toBe(exists);
});
