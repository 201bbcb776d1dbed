import { ignoreFailure } from "../../lib/async";
import { selectAssignments } from "../selectors/assignments";

export function createSettingsActions({ engine }) {
  const { store, preferences, evidenceFiles, assignmentList } = engine;

  async function setFileCacheLimit(fileCacheLimitBytes) {
    await preferences.update({ fileCacheLimitBytes });
    await ignoreFailure(evidenceFiles.enforceCacheLimit());
  }

  /** Unsent work, the organisation list and the assignments stay. */
  async function clearDownloads() {
    assignmentList.replaceItems(selectAssignments(store.getState()));
    await engine.clearDownloads();
  }

  return {
    updatePreferences: preferences.update,
    setFileCacheLimit,
    measureCache: engine.measureCache,
    clearDownloads,
  };
}
