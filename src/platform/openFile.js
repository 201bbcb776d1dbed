import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// 63 code points of up to 4 bytes each fit the 255-byte limit of a file name.
const MAX_NAME_CODE_POINTS = 63;

/** Truncates from the start, which preserves the extension. */
function sanitiseFileName(fileName) {
  const name = fileName.replace(/[/\\:]|^\.+/g, "_");
  return Array.from(name).slice(-MAX_NAME_CODE_POINTS).join("");
}

/** The share sheet takes its title and type from the file name, so it is given a named copy. */
async function openShareSheet({ uri, fileName }) {
  const directory = new Directory(Paths.cache, "shared-file");
  directory.create({ idempotent: true });
  try {
    const namedCopy = new File(directory, sanitiseFileName(fileName));
    await new File(uri).copy(namedCopy, { overwrite: true });
    await shareAsync(namedCopy.uri);
  } finally {
    directory.delete();
  }
}

async function startViewActivity({ uri, mimeType }) {
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** Shows a local file in the system's viewer. Rejects when no installed app handles `mimeType`. */
export function openFile(file) {
  return Platform.OS === "android" ? startViewActivity(file) : openShareSheet(file);
}
