import { registerRootComponent } from "expo";
import { File } from "expo-file-system";

import { loadDemoData } from "../demo/loadDemoData";
import { loadDemoTrend } from "../demo/trend";
import { createFakeApi } from "../fake-api";
import { createConnection, readBlobPart } from "../fake-api/connection";
import { createMemoryStorage, createMemoryTokenStorage } from "../fake-api/memoryStorage";
import { createDevServices } from "../services";
import FakeApp from "./FakeApp";

const api = createFakeApi();
const connection = createConnection(api, {
  readFilePart: (part) => (part.uri ? new File(part.uri).bytes() : readBlobPart(part)),
});

// The API forgets everything on a reload, so the device does too.
const services = {
  ...createDevServices(),
  ...connection.services,
  storage: createMemoryStorage(),
  tokenStorage: createMemoryTokenStorage(),
};

const demoDataPromise = loadDemoData(api)
  .then(() => loadDemoTrend(api, api.insertSnapshots))
  .then(() => api.mailbox.setState({ messages: [] }));

registerRootComponent(function Root() {
  return (
    <FakeApp
      services={services}
      switches={connection.switches}
      mailbox={api.mailbox}
      demoDataPromise={demoDataPromise}
    />
  );
});
