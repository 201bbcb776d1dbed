import { getRequester } from "../../../dev/stack/apiSetup";
import { HINDI_NAME, createLongEmail } from "./longNames";

export async function createUnconfirmedAccount(stack) {
  const credentials = { email: createLongEmail(), password: "correct horse battery" };
  const body = { ...credentials, displayName: HINDI_NAME };
  const { token } = await getRequester(stack)("POST", "/auth/signup", body);
  return { ...credentials, request: getRequester(stack, token) };
}
