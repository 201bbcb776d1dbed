import { use } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "../../App";
import ControlPanel from "./ControlPanel";

/** The app, with the fake API's controls below it. Suspends until the demo data is loaded. */
export default function FakeApp({ services, switches, mailbox, demoDataPromise }) {
  use(demoDataPromise);
  return (
    <SafeAreaProvider>
      <App services={services} />
      <ControlPanel switches={switches} mailbox={mailbox} />
    </SafeAreaProvider>
  );
}
