import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./App";
import { createDeviceServices } from "./src/platform/deviceServices";

const services = createDeviceServices({ apiBaseUrl: Constants.expoConfig.extra.apiBaseUrl });

registerRootComponent(function Root() {
  return <App services={services} />;
});
