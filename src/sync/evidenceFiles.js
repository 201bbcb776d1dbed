import { AppError, rethrowAs } from "../lib/AppError";
import { ignoreFailure } from "../lib/async";

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_STORED_NAME_LENGTH = 60;

/** Keeps the end of the name, whose extension tells the system's viewer what the file is. */
function getStoredName(fileName) {
  const characters = Array.from(fileName.replace(/[^\p{L}\p{M}\p{N} .()-]/gu, "_"));
  return characters.slice(-MAX_STORED_NAME_LENGTH).join("").replace(/^\.+/, "_");
}

/**
 * Evidence on the device. A file waits in `queuedFiles`, which the system never purges, until its
 * upload has left the queue. Uploaded and downloaded files are in `cachedFiles`, within a limit.
 */
export function createEvidenceFiles({ store, services, api, userId, signal }) {
  const { queuedFiles, cachedFiles } = services;
  const downloadsById = new Map();

  const getRelativePath = (orgId, { id, fileName }) =>
    `${userId}/${orgId}/${id}/${getStoredName(fileName)}`;
  const getDirectoryPath = (filePath) => filePath.slice(0, filePath.lastIndexOf("/"));
  const getUploadPath = ({ orgId, payload }) => getRelativePath(orgId, payload);

  async function deleteFiles(fileStore, paths) {
    for (const path of paths) await fileStore.deletePath(getDirectoryPath(path));
  }

  /** Deletes the oldest cached files until the rest fit the limit. */
  async function enforceCacheLimit() {
    const files = await cachedFiles.listFiles(userId);
    const { fileCacheLimitBytes } = store.getState().preferences;
    const excessPaths = [];
    let totalBytes = 0;
    for (const file of files.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
      totalBytes += file.sizeBytes;
      if (totalBytes > fileCacheLimitBytes) excessPaths.push(file.path);
    }
    await deleteFiles(cachedFiles, excessPaths);
  }

  async function download(orgId, evidence) {
    const path = getRelativePath(orgId, evidence);
    const bytes = await api.evidence.download(evidence);
    if (signal.aborted) throw new AppError("unauthenticated");
    const isAccessLost = store.getState().organisations?.every(({ id }) => id !== orgId);
    if (isAccessLost) throw new AppError("not_a_member");
    try {
      await cachedFiles.writeFile(path, bytes);
    } catch (cause) {
      await ignoreFailure(deleteFiles(cachedFiles, [path]));
      throw new AppError("storage_full", { cause });
    }
    await ignoreFailure(enforceCacheLimit());
    return cachedFiles.getUri(path);
  }

  /** Resolves with a local URI, and downloads the file first if the device does not have it. */
  async function getUri(orgId, evidence) {
    const path = getRelativePath(orgId, evidence);
    const localUri = (await cachedFiles.getUri(path)) ?? (await queuedFiles.getUri(path));
    if (localUri) return localUri;
    if (!downloadsById.has(evidence.id)) {
      const promise = download(orgId, evidence).finally(() => downloadsById.delete(evidence.id));
      downloadsById.set(evidence.id, promise);
    }
    return downloadsById.get(evidence.id);
  }

  // An `upload` is an addEvidence mutation, or its {orgId, payload}.
  return {
    getUri,
    saveQueued: (upload, sourceUri) =>
      rethrowAs("storage_full", queuedFiles.copyFile(sourceUri, getUploadPath(upload))),
    async createUploadPart(upload) {
      const path = getUploadPath(upload);
      const part = await queuedFiles.createUploadPart(path, upload.payload.mimeType);
      if (!part) throw new AppError("file_missing", { message: `path=${path} does not exist` });
      return part;
    },
    async cacheUploaded(upload) {
      const path = getUploadPath(upload);
      await cachedFiles.copyFile(await queuedFiles.getUri(path), path);
      await enforceCacheLimit();
    },
    deleteQueued: (uploads) => deleteFiles(queuedFiles, uploads.map(getUploadPath)),
    /** Deletes queued files that belong to none of `uploads`, as left by an interrupted write. */
    async deleteOrphans(uploads) {
      const directories = new Set(uploads.map(getUploadPath).map(getDirectoryPath));
      const paths = (await queuedFiles.listFiles(userId)).map(({ path }) => path);
      const orphanPaths = paths.filter((path) => !directories.has(getDirectoryPath(path)));
      await deleteFiles(queuedFiles, orphanPaths);
    },
    /** Deletes the organisation's cached files for which `isInUse(evidenceId)` is false. */
    async pruneCache(orgId, isInUse) {
      const paths = (await cachedFiles.listFiles(`${userId}/${orgId}`)).map(({ path }) => path);
      const unusedPaths = paths.filter((path) => !isInUse(path.split("/").at(-2)));
      await deleteFiles(cachedFiles, unusedPaths);
    },
    enforceCacheLimit,
    async measureCache() {
      const files = await cachedFiles.listFiles(userId);
      return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    },
    clearQueued: () => queuedFiles.deletePath(userId),
    clearOrganisationCache: (orgId) => cachedFiles.deletePath(`${userId}/${orgId}`),
    clearCache: () => cachedFiles.deletePath(userId),
  };
}
