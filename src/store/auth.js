import { createStore } from "zustand/vanilla";

import { createApi } from "../lib/api";
import { AppError, rethrowAs } from "../lib/AppError";
import { createSerialRunner, ignoreFailure } from "../lib/async";
import { readJson } from "../sync/storage";
import { SIGNED_IN_USER_KEY } from "../sync/storageKeys";
import { createReminderReconciler } from "./reminders";
import { createSession } from "./session";

const SIGNED_OUT_STATE = {
  status: "signedOut",
  user: null,
  session: null,
  // The address of the user whose session the server ended.
  expiredSessionEmail: null,
};

/** Holds who is signed in, and starts and ends that user's session. */
export function createAuth(services) {
  const { storage, tokenStorage } = services;
  const store = createStore(() => ({
    ...SIGNED_OUT_STATE,
    status: "loading",
    notificationPermission: null,
  }));
  const reminders = createReminderReconciler({ services, authStore: store });
  const publicApi = createApi({ services });
  // Sessions start and end one at a time.
  const runSerially = createSerialRunner();
  // The session whose request to delete the account got no answer.
  let deletingSession = null;
  // The session whose start rejected, while `status` is "startFailed".
  let failedSession = null;

  const getSession = () => store.getState().session;
  const writeUser = (user) => storage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));

  /** The old token is deleted first, so that no interruption pairs it with another user. */
  async function saveCredentials({ token, user }) {
    await tokenStorage.deleteToken();
    await writeUser(user);
    await tokenStorage.setToken(token);
  }

  async function deleteCredentials() {
    await Promise.allSettled([tokenStorage.deleteToken(), storage.removeItem(SIGNED_IN_USER_KEY)]);
  }

  /** Never rejects: a malformed cache or a failed device service sets the status "startFailed". */
  async function startSession({ token, user }) {
    const session = createSession({
      services,
      token,
      userId: user.id,
      onUnauthenticated: () => runSerially(() => expireSession(session)),
    });
    try {
      await session.start();
    } catch {
      session.stop();
      failedSession = session;
      store.setState({ ...SIGNED_OUT_STATE, status: "startFailed" });
      return;
    }
    failedSession = null;
    store.setState({ status: "signedIn", user, session, expiredSessionEmail: null });
  }

  async function eraseSession(session) {
    session.stop();
    await deleteCredentials();
    await session.eraseUser();
    store.setState(SIGNED_OUT_STATE);
  }

  /** Keeps the queue and the cache for the user's next sign-in. */
  async function expireSession(session) {
    if (session !== getSession()) return;
    if (session === deletingSession) return eraseSession(session);
    session.stop();
    await deleteCredentials();
    store.setState({ ...SIGNED_OUT_STATE, expiredSessionEmail: store.getState().user.email });
  }

  async function setUser(session, user) {
    if (session !== getSession()) return;
    store.setState({ user });
    await ignoreFailure(writeUser(user));
  }

  async function restoreSession() {
    const [token, user] = await Promise.all([
      ignoreFailure(tokenStorage.getToken()),
      ignoreFailure(readJson(storage, SIGNED_IN_USER_KEY)),
    ]);
    if (!token || !user) {
      store.setState(SIGNED_OUT_STATE);
      return;
    }
    await startSession({ token, user });
    const session = getSession();
    if (!session) return;
    ignoreFailure(session.api.accounts.getUser().then((current) => setUser(session, current)));
  }

  async function retryStart({ shouldClearCache }) {
    if (store.getState().status !== "startFailed") return;
    if (shouldClearCache) await failedSession.clearCache();
    await restoreSession();
  }

  function signIn(credentials) {
    return runSerially(async () => {
      await rethrowAs("storage_full", saveCredentials(credentials));
      getSession()?.stop();
      await startSession(credentials);
    });
  }

  /** Works offline, and keeps unsent work for the user's next sign-in. */
  async function signOut() {
    const session = getSession();
    if (!session) return;
    session.stop();
    ignoreFailure(createApi({ services, getToken: session.getToken }).accounts.logOut());
    await deleteCredentials();
    await session.clearCache();
    store.setState(SIGNED_OUT_STATE);
  }

  async function deleteAccount() {
    const session = getSession();
    if (!session) throw new AppError("unauthenticated");
    try {
      await session.api.accounts.deleteUser();
    } catch (error) {
      // If only the response was lost, the next 401 confirms the deletion.
      const isConnected = session.store.getState().isConnected;
      if (error.code === "network_error" && isConnected) deletingSession = session;
      else if (error.code !== "unauthenticated") deletingSession = null;
      throw error;
    }
    await eraseSession(session);
  }

  async function changePassword(values) {
    const session = getSession();
    await setUser(session, await session.api.accounts.changePassword(values));
  }

  async function confirmEmail(code) {
    const { session, user } = store.getState();
    const confirmed = await session.api.accounts.verifyCode({ email: user.email, code });
    await setUser(session, confirmed.user);
    await session.actions.refreshOrganisations();
  }

  async function updateProfile(changes) {
    const session = getSession();
    await setUser(session, await session.api.accounts.updateUser(changes));
  }

  const { accounts } = publicApi;
  return {
    store,
    start() {
      reminders.start();
      return runSerially(restoreSession);
    },
    stop() {
      reminders.stop();
      runSerially(() => getSession()?.stop());
    },
    actions: {
      signUp: async (values) => signIn(await accounts.signUp(values)),
      signInWithPassword: async (values) => signIn(await accounts.logIn(values)),
      signInWithCode: async (values) => signIn(await accounts.verifyCode(values)),
      resetPassword: async (values) => signIn(await accounts.resetPassword(values)),
      requestCode: (email) => accounts.requestCode({ email }),
      confirmEmail,
      updateProfile,
      changePassword,
      requestNotificationPermission: reminders.requestPermission,
      retryStart: (options) => runSerially(() => retryStart(options)),
      signOut: () => runSerially(signOut),
      deleteAccount: () => runSerially(deleteAccount),
    },
  };
}
