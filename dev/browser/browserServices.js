import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { appState } from "../../src/platform/appState";
import { getTimeZone } from "../../src/platform/timeZone";
import { createFileStore, readBlob, saveBlob } from "./fileStore";
import { createNotifications } from "./notifications";
import { pickers } from "./pickers";
import { createReportFiles } from "./reportFiles";
import { createStorage } from "./storage";
import { timePicker } from "./timePicker";
import { tokenStorage } from "./tokenStorage";

const connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener("online", notifyListener, { signal: controller.signal });
    window.addEventListener("offline", notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

async function openFile(file) {
  saveBlob(await readBlob(file.uri), file);
}

/** The same interface as `createDeviceServices`, over browser APIs. */
export function createBrowserServices({ apiBaseUrl }) {
  return {
    apiBaseUrl,
    appVersion: Constants.expoConfig.version,
    fetch: (url, init) => window.fetch(url, init),
    storage: createStorage(),
    tokenStorage,
    createId: randomUUID,
    getTimeZone,
    connectivity,
    appState,
    notifications: createNotifications(),
    pickers,
    timePicker,
    queuedFiles: createFileStore("queued-files"),
    cachedFiles: createFileStore("cached-files"),
    reportFiles: createReportFiles(),
    openFile,
    hideSplashScreen() {},
  };
}
