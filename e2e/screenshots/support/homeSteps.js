// Steps and data that the account, organisation, member and settings specs share.
import { createUniqueEmail, getRequester } from "../../../dev/stack/apiSetup";
import { getButton } from "../../support/controls";

export const HINDI_NAME = "डॉ. लक्ष्मीनारायण वेंकटसुब्रमण्यम त्रिपाठी";
export const HINDI_ORGANISATION_NAME = "श्री रामकृष्ण परमहंस बहुविशेषज्ञता चिकित्सालय एवं अनुसंधान केंद्र";

export const createLongEmail = () => `lakshminarayan.venkatasubramaniam.${createUniqueEmail()}`;

export async function createUnconfirmedAccount(stack) {
  const credentials = { email: createLongEmail(), password: "correct horse battery" };
  const body = { ...credentials, displayName: HINDI_NAME };
  const { token } = await getRequester(stack)("POST", "/auth/signup", body);
  return { ...credentials, request: getRequester(stack, token) };
}

export const pressDialogButton = (page, name) => getButton(page.getByRole("dialog"), name).click();

/** `permission` is "default", "granted" or "denied". The app reads it on returning to the foreground. */
export function setNotificationPermission(page, permission) {
  return page.evaluate((value) => {
    Object.defineProperty(Notification, "permission", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, permission);
}
