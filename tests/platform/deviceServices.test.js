import NetInfo from "@react-native-community/netinfo";
import { Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

import { createBrowserServices } from "../../dev/browser/browserServices";
import { createDeviceServices } from "../../src/platform/deviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-secure-store");
jest.mock("expo-splash-screen");
jest.mock("idb-keyval");

const SETTINGS = { apiBaseUrl: "https://api.example.com" };
const listener = jest.fn();
let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createDeviceServices(SETTINGS);
});

test("a build without an API address fails with the setting's name", () => {
  expect(() => createDeviceServices({})).toThrow("API_BASE_URL");
});

test("the splash screen stays until hideSplashScreen", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  services.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("queued files are in the document directory, which the system does not purge", async () => {
  await services.queuedFiles.writeFile("a.pdf", new Uint8Array(1));
  expect(await services.queuedFiles.getUri("a.pdf")).toContain(Paths.document.uri);
});

test("cached files are in the cache directory", async () => {
  await services.cachedFiles.writeFile("a.pdf", new Uint8Array(1));
  expect(await services.cachedFiles.getUri("a.pdf")).toContain(Paths.cache.uri);
});

test("the token is read from and deleted under the key that stored it", async () => {
  await services.tokenStorage.setToken("token");
  await services.tokenStorage.getToken();
  await services.tokenStorage.deleteToken();
  const [key, value, options] = SecureStore.setItemAsync.mock.lastCall;
  expect(value).toBe("token");
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key, options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key, options);
});

test("NetInfo sends no reachability probe", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("NetInfo's isConnected=%s is reported as %s", (isConnected, expected) => {
  services.connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});

test("appState reports foreground and background, and ignores inactive", () => {
  services.appState.subscribe(listener);
  ["inactive", "background", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("unsubscribing from appState removes the native listener", () => {
  services.appState.subscribe(listener)();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test.each([
  "pickers",
  "queuedFiles",
  "reportFiles",
  "tokenStorage",
  "connectivity",
  "notifications",
])("the browser stand-in for %s has the same methods", (serviceName) => {
  const getMethodNames = (source) => Object.keys(source[serviceName]).sort();
  expect(getMethodNames(createBrowserServices(SETTINGS))).toEqual(getMethodNames(services));
});

test("the browser has a stand-in for every service", () => {
  expect(Object.keys(createBrowserServices(SETTINGS))).toEqual(Object.keys(services));
});
