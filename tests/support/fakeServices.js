import { createConnection } from "../../dev/fake-api/connection";
import { createMemoryStorage, createMemoryTokenStorage } from "../../dev/fake-api/memoryStorage";
import { createId } from "../../dev/stack/createId";
import { SIGNED_IN_USER_KEY } from "../../src/sync/storageKeys";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakeReportFiles } from "./fakeReportFiles";
import { fakeTimePicker } from "./fakeTimePicker";
import { createMemoryFileStore } from "./memoryFileStore";

function createFakePickers(filesByUri) {
  const createPicker = () => jest.fn(async () => ({ status: "cancelled", files: [] }));
  return {
    takePhoto: createPicker(),
    pickPhotos: createPicker(),
    pickDocuments: createPicker(),
    getPendingFiles: jest.fn(async () => []),
    deletePickedFile: async (uri) => filesByUri.delete(uri),
    openSystemSettings: jest.fn(async () => {}),
  };
}

/**
 * A device that is linked to the fake `api`: its `services`, and the controls that a test drives.
 * Its storage and files outlive the app, so starting the app again on it is a restart.
 */
export function createFakeServices(api, overrides) {
  const { switches, services: networkServices } = createConnection(api);
  const filesByUri = new Map();
  const appStateListeners = new Set();
  const notifications = createFakeNotifications();
  const requests = [];
  let interceptor = null;

  function httpAdapter(config) {
    const request = { method: config.method.toUpperCase(), path: config.url, config };
    const send = () => networkServices.httpAdapter(config);
    requests.push(request);
    return interceptor ? Promise.resolve(interceptor(request, send)) : send();
  }

  const services = {
    ...networkServices,
    httpAdapter,
    appVersion: "1.0.0",
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    createId,
    getTimeZone: () => "Asia/Kolkata",
    appState: {
      subscribe(listener) {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
    },
    notifications: notifications.service,
    pickers: createFakePickers(filesByUri),
    timePicker: fakeTimePicker,
    queuedFiles: createMemoryFileStore(filesByUri, "documents"),
    cachedFiles: createMemoryFileStore(filesByUri, "cache"),
    reportFiles: createFakeReportFiles(),
    openFile: jest.fn(async () => {}),
    hideSplashScreen() {},
    ...overrides,
  };

  async function storeCredentials({ token, user }) {
    await services.storage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));
    await services.tokenStorage.setToken(token);
  }

  return {
    services,
    /** Every request but the event stream and downloads, as {method, path, config}. */
    requests,
    notifications: notifications.controls,
    setSwitches: switches.setState,
    setOffline: (isOffline) => switches.setState({ isOffline }),
    setForeground: (isForeground) =>
      appStateListeners.forEach((listener) => listener(isForeground)),

    /** Routes requests through `handler(request, send)`, which returns a response. Null ends it. */
    intercept(handler) {
      interceptor = handler;
    },

    /** Writes a file to the cache directory, as a picker does, and returns the picker's result. */
    createPickedFile({ fileName = "photo.jpg", mimeType = "image/jpeg", sizeBytes = 2048 } = {}) {
      const uri = `file:///cache/picker/${createId()}`;
      filesByUri.set(uri, { bytes: new Uint8Array(sizeBytes).fill(1), modifiedAt: Date.now() });
      return { uri, fileName, mimeType, sizeBytes };
    },
    readFile: (uri) => filesByUri.get(uri)?.bytes,
    purgeCacheDirectory: () => services.cachedFiles.deletePath(""),

    /** Stores a new session of `account`, so that the app starts signed in. */
    async storeSession({ email, password }) {
      await storeCredentials(
        await api.createRequester()("POST", "/auth/login", { email, password }),
      );
    },
    storeCredentials,
  };
}
