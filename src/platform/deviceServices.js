import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import * as SplashScreen from "expo-splash-screen";
import { fetch } from "expo/fetch";

import { appState } from "./appState";
import { createConnectivity } from "./connectivity";
import { createFileStore } from "./fileStore";
import { createNotifications } from "./notifications";
import { openFile } from "./openFile";
import { pickers } from "./pickers";
import { createReportFiles } from "./reportFiles";
import { timePicker } from "./timePicker";
import { getTimeZone } from "./timeZone";
import { tokenStorage } from "./tokenStorage";

/** Builds the `services` prop of App. The splash screen stays visible until `hideSplashScreen`. */
export function createDeviceServices({ apiBaseUrl }) {
  if (!apiBaseUrl) {
    throw new Error(`apiBaseUrl=${apiBaseUrl}; set API_BASE_URL when building the app`);
  }
  SplashScreen.preventAutoHideAsync();

  return {
    apiBaseUrl,
    appVersion: Constants.expoConfig.version,
    fetch,
    storage: AsyncStorage,
    tokenStorage,
    createId: randomUUID,
    getTimeZone,
    connectivity: createConnectivity(),
    appState,
    notifications: createNotifications(),
    pickers,
    timePicker,
    // The system purges the cache directory under storage pressure, never the document directory.
    queuedFiles: createFileStore(new Directory(Paths.document, "queued-files")),
    cachedFiles: createFileStore(new Directory(Paths.cache, "cached-files")),
    reportFiles: createReportFiles(new Directory(Paths.cache, "report-files")),
    openFile,
    hideSplashScreen: SplashScreen.hide,
  };
}
