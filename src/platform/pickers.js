import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

const CAMERA_JPEG_QUALITY = 0.8;
const CANCELLED_RESULT = { status: "cancelled", files: [] };
const DENIED_RESULT = { status: "denied", files: [] };

function createPickedFile(asset) {
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    // The image picker sets `fileName`, the document picker `name`, and the iOS camera neither.
    fileName: asset.fileName ?? asset.name ?? file.name,
    mimeType: asset.mimeType ?? (file.type || "application/octet-stream"),
    // The asset's own size is optional, and on Android describes the image before compression.
    sizeBytes: file.size,
  };
}

async function runPicker(launchPicker) {
  try {
    const { canceled, assets } = await launchPicker();
    return canceled ? CANCELLED_RESULT : { status: "picked", files: assets.map(createPickedFile) };
  } catch (error) {
    // Android 9 and earlier request storage access inside the launch call.
    if (error.code === "ERR_USER_REJECTED_PERMISSIONS") {
      return DENIED_RESULT;
    }
    throw error;
  }
}

export const pickers = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return DENIED_RESULT;
    }
    return runPicker(() =>
      ImagePicker.launchCameraAsync({ mediaTypes: ["images"], quality: CAMERA_JPEG_QUALITY }),
    );
  },

  // Both systems run the photo picker out of process, so it needs no library permission.
  pickPhotos: (selectionLimit) =>
    runPicker(() =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        // Transcodes HEIC on iOS to JPEG, which every reviewer's device can display.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),

  pickDocuments: (mimeTypes, { isMultiple = true } = {}) =>
    runPicker(() => DocumentPicker.getDocumentAsync({ type: mimeTypes, multiple: isMultiple })),

  /** The result of a picker that was open when Android destroyed the activity. */
  async getPendingFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result?.assets?.map(createPickedFile) ?? [];
  },

  /** Deletes the copy that a picker made in the cache directory, and never the user's original. */
  async deletePickedFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },

  openSystemSettings: () => Linking.openSettings(),
};
