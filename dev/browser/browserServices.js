import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { appState } from "../../src/platform/appState";
import { getTimeZone } from "../../src/platform/timeZone";
import { createFileStore, readBlob } from "./fileStore";
import { createNotifications } from "./notifications";
import { pickers } from "./pickers";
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

async function openFile({ uri, fileName, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
  link.download = fileName;
  link.click();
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
    openFile,
    hideSplashScreen() {},
  };
}
