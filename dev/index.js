import { registerRootComponent } from "expo";

import App from "../App";
import { createDevServices } from "./services";

const services = createDevServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
