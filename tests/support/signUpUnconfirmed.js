/** Creates an account on the fake `api` whose address is not confirmed. */
export async function signUpUnconfirmed(api, email = "asha@example.com") {
  const account = { email, password: "correct-horse", displayName: "Asha Rao" };
  const { token } = await api.createRequester()("POST", "/auth/signup", account);
  return { ...account, request: api.createRequester(token) };
}
