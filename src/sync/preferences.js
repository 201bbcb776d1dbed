import { rethrowAs } from "../lib/AppError";
import { createSerialRunner, ignoreFailure } from "../lib/async";
import { readJson } from "./storage";
import { getPreferencesKey } from "./storageKeys";

const MEBIBYTE = 1024 * 1024;

export const FILE_CACHE_LIMITS_BYTES = [50, 100, 200, 500].map((count) => count * MEBIBYTE);

export const DEFAULT_PREFERENCES = {
  remindsOfTasks: true,
  remindsOfMeetings: true,
  remindsOfTraining: true,
  isReminderPromptDismissed: false,
  fileCacheLimitBytes: 200 * MEBIBYTE,
};

/** Keeps `state.preferences`: one user's choices on this device, which outlive a sign-out. */
export function createPreferences({ store, services, userId }) {
  const key = getPreferencesKey(userId);
  const runSerially = createSerialRunner();

  async function write(changes) {
    const preferences = { ...store.getState().preferences, ...changes };
    await rethrowAs("storage_full", services.storage.setItem(key, JSON.stringify(preferences)));
    store.setState({ preferences });
  }

  return {
    async load() {
      const storedValues = await ignoreFailure(readJson(services.storage, key));
      store.setState({ preferences: { ...DEFAULT_PREFERENCES, ...storedValues } });
    },
    /** Applies `changes` once they are on disk. */
    update: (changes) => runSerially(() => write(changes)),
  };
}
