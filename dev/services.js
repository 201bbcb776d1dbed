import Constants from "expo-constants";
import { Platform } from "react-native";

import { createDeviceServices } from "../src/platform/deviceServices";
import { createBrowserServices } from "./browser/browserServices";
import "./browser/hiddenScreens.css";

// Set by `npm run dev`. The API listens on the host that serves the bundle.
const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

/** The device's services on a phone, and stand-ins in the browser. */
export function createDevServices() {
  if (Platform.OS === "web") {
    // The query parameter lets one exported build run against any local API.
    const apiPort = new URLSearchParams(location.search).get("apiPort") ?? API_PORT;
    return createBrowserServices({ apiBaseUrl: createApiBaseUrl(location.hostname, apiPort) });
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices({ apiBaseUrl: createApiBaseUrl(hostname, API_PORT) });
}

function createApiBaseUrl(hostname, port) {
  return `http://${hostname}:${Number(port) || 8000}`;
}
