import { createStore } from "zustand/vanilla";

import { createApi } from "../lib/api";
import { rethrowAs } from "../lib/AppError";
import { createSerialRunner, ignoreFailure } from "../lib/async";
import { readJson } from "../sync/storage";
import { SIGNED_IN_USER_KEY } from "../sync/storageKeys";
import { createSession } from "./session";

const SIGNED_OUT_STATE = {
  status: "signedOut",
  user: null,
  session: null,
  didSessionExpire: false,
};

/** Holds who is signed in, and starts and ends that user's session. */
export function createAuth(services) {
  const { storage, tokenStorage } = services;
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, status: "loading" }));
  const publicApi = createApi({ services });
  // Sessions start and end one at a time.
  const runSerially = createSerialRunner();

  const getSession = () => store.getState().session;
  const writeUser = (user) => storage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));

  /** The old token goes first, so that no interruption pairs it with another user. */
  async function saveCredentials({ token, user }) {
    await tokenStorage.deleteToken();
    await writeUser(user);
    await tokenStorage.setToken(token);
  }

  async function deleteCredentials() {
    await Promise.allSettled([tokenStorage.deleteToken(), storage.removeItem(SIGNED_IN_USER_KEY)]);
  }

  async function startSession({ token, user }) {
    const session = createSession({
      services,
      token,
      userId: user.id,
      onUnauthenticated: () => runSerially(() => expireSession(session)),
    });
    await session.start();
    store.setState({ status: "signedIn", user, session, didSessionExpire: false });
    return session;
  }

  /** Keeps the queue and the cache for the user's next sign-in. */
  async function expireSession(session) {
    if (session !== getSession()) return;
    session.stop();
    await deleteCredentials();
    store.setState({ ...SIGNED_OUT_STATE, didSessionExpire: true });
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
    const session = await startSession({ token, user });
    ignoreFailure(session.api.accounts.getUser().then((current) => setUser(session, current)));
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
    start: () => runSerially(restoreSession),
    stop() {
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
      signOut: () => runSerially(signOut),
    },
  };
}
