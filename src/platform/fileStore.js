import { Directory, File } from "expo-file-system";

function deleteEntryIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

function listFilesRecursively(directory, directoryPath) {
  return directory.list().flatMap((entry) => {
    const path = directoryPath ? `${directoryPath}/${entry.name}` : entry.name;
    return entry instanceof Directory
      ? listFilesRecursively(entry, path)
      : [{ path, sizeBytes: entry.size, modifiedAt: entry.lastModified }];
  });
}

/**
 * Files under `rootDirectory`, addressed by "/"-separated relative paths. Callers persist the path
 * and never the URI, because the iOS container moves when the app is updated.
 */
export function createFileStore(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  /** Writes beside the destination and renames, so that `path` never names a truncated file. */
  async function writeFileAtomically(path, writeContent) {
    const partialFile = getFile(`${path}.partial`);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await writeContent(partialFile);
      await partialFile.move(getFile(path), { overwrite: true });
    } catch (error) {
      deleteEntryIfPresent(partialFile);
      throw error;
    }
  }

  return {
    copyFile: (sourceUri, path) =>
      writeFileAtomically(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),

    writeFile: (path, bytes) => writeFileAtomically(path, (file) => file.write(bytes)),

    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },

    async deletePath(path) {
      const directory = new Directory(rootDirectory, path);
      deleteEntryIfPresent(directory.exists ? directory : getFile(path));
    },

    async listFiles(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      return directory.exists ? listFilesRecursively(directory, directoryPath) : [];
    },

    async createUploadPart(path, mimeType) {
      const file = getFile(path);
      return file.exists ? { uri: file.uri, name: file.name, type: mimeType } : null;
    },
  };
}
