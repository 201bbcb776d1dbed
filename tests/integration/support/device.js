import { randomUUID } from "node:crypto";

import { getAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import { createMemoryStorage, createMemoryTokenStorage } from "../../../dev/fake-api/memoryStorage";
import { createAuth } from "../../../src/store/auth";
import { findSendableMutation } from "../../../src/sync/mutationOrder";
import { SIGNED_IN_USER_KEY } from "../../../src/sync/storageKeys";
import { createFakeNotifications } from "../../support/fakeNotifications";
import { createMemoryFileStore } from "../../support/memoryFileStore";

const sendWithFetch = getAdapter("fetch");

/** Like iOS, writes and removes one key at a time, so a failure can fall between two keys. */
function createSequentialStorage(storage) {
  return {
    ...storage,
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
}

/**
 * One run of the app. After `kill`, no call through `guard` starts or settles, so the run leaves
 * the disk as a killed process does.
 */
function createProcess() {
  let isKilled = false;
  let notifyKilled;
  const killed = new Promise((resolve) => (notifyKilled = resolve));
  const suspendIfKilled = () => isKilled && new Promise(() => {});

  const guardFunction =
    (call) =>
    async (...args) => {
      await suspendIfKilled();
      return call(...args).finally(suspendIfKilled);
    };

  return {
    killed,
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
      notifyKilled();
    },
    guard: (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [name, guardFunction(call)]),
      ),
  };
}

/** The app's real stores, signed in as `account`, on in-memory device services and a real server. */
export async function createDevice(stack, account) {
  const disk = createMemoryStorage();
  const tokenStorage = createMemoryTokenStorage();
  const filesByUri = new Map();
  const queuedFiles = createMemoryFileStore(filesByUri, "documents");
  const cachedFiles = createMemoryFileStore(filesByUri, "cache");
  const network = createStore(() => ({ isConnected: true }));
  let process;
  let auth;

  await disk.setItem(SIGNED_IN_USER_KEY, JSON.stringify(account));
  await tokenStorage.setToken(account.token);

  function requireConnection() {
    if (!network.getState().isConnected) throw new Error("The request failed: isConnected=false");
  }

  async function httpAdapter(config) {
    requireConnection();
    return device.interceptRequest(() => sendWithFetch(config), config);
  }

  async function fetchStream(url, { signal, ...init }) {
    requireConnection();
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal.addEventListener("abort", abort);
    network.subscribe(({ isConnected }) => !isConnected && abort());
    if (signal.aborted) abort();
    return fetch(url, { ...init, signal: controller.signal });
  }

  function createServices() {
    const interceptedDisk = {
      ...disk,
      setItem: (key, value) => device.interceptWrite(() => disk.setItem(key, value)),
      removeItem: (key) => device.interceptWrite(() => disk.removeItem(key)),
    };
    return {
      ...process.guard({ httpAdapter, fetch: fetchStream }),
      apiBaseUrl: stack.apiBaseUrl,
      storage: createSequentialStorage(process.guard(interceptedDisk)),
      tokenStorage,
      queuedFiles: process.guard(queuedFiles),
      cachedFiles: process.guard(cachedFiles),
      reportFiles: createMemoryFileStore(filesByUri, "reports"),
      createId: randomUUID,
      connectivity: {
        subscribe(listener) {
          listener(network.getState().isConnected);
          return network.subscribe(({ isConnected }) => listener(isConnected));
        },
      },
      notifications: createFakeNotifications().service,
      appState: { subscribe: () => () => {} },
    };
  }

  const getSession = () => auth.store.getState().session;

  const device = {
    account,
    queuedFiles,
    cachedFiles,
    // A test replaces these three to inject faults and to observe.
    interceptRequest: (send) => send(),
    interceptWrite: (write) => write(),
    onStateChange() {},

    get actions() {
      return getSession().actions;
    },
    getState: () => getSession().store.getState(),
    setConnected: (isConnected) => network.setState({ isConnected }),
    isKilled: () => process.isKilled(),
    /** Resolves when `promise` does, or when the app is killed, after which it never would. */
    runUntilKilled: (promise) => Promise.race([promise, process.killed]),

    kill() {
      process?.kill();
      if (auth) getSession()?.stop();
    },
    async restart() {
      device.kill();
      process = createProcess();
      auth = createAuth(createServices());
      await auth.start();
      device.onStateChange(device.getState());
      getSession().store.subscribe((state) => device.onStateChange(state));
    },

    /** Sends all that can be sent, then pulls. */
    async synchronise() {
      do {
        await device.actions.syncNow();
      } while (hasSendableWork(device.getState()));
      await device.actions.syncNow();
    },

    /** Writes a PDF to the cache directory, as a picker does, and returns the picker's result. */
    async createPickedFile(name) {
      const bytes = new TextEncoder().encode(`%PDF-1.7\n${name}`);
      const path = `picker/${randomUUID()}`;
      await cachedFiles.writeFile(path, bytes);
      const uri = await cachedFiles.getUri(path);
      return { uri, fileName: `${name}.pdf`, mimeType: "application/pdf", sizeBytes: bytes.length };
    },
  };

  await device.restart();
  return device;
}

function hasSendableWork({ mutations }) {
  return (
    mutations.some(({ status }) => status.state === "sending") ||
    [true, false].some((isUploadChannel) => findSendableMutation(mutations, isUploadChannel))
  );
}
