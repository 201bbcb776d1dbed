import { createAccount } from "../../dev/stack/apiSetup";
import { fillField, getButton, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { goBack } from "../support/flows";
import { createUnconfirmedAccount } from "./support/accounts";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { createLongEmail } from "./support/longNames";
import { failRequests } from "./support/network";

test("sign in", async ({ stack, openDevice }) => {
  const account = await createAccount(stack);
  const page = await openDevice();
  await capture(getButton(page, "Sign in"), "sign-in");

  await fillField(page, "Email", account.email);
  await fillField(page, "Password", "not the password");
  await getButton(page, "Sign in").click();
  await capture(page.getByText("don't match"), "sign-in-refused");

  await setOffline(page, true);
  await getButton(page, "Sign in").click();
  await capture(page.getByText("needs a connection"), "sign-in-offline");

  await setOffline(page, false);
  await failRequests(page, /\/orgs$/, { status: 401, code: "unauthenticated" });
  await fillField(page, "Password", account.password);
  await getButton(page, "Sign in").click();
  await capture(page.getByText("Your session has ended"), "session-ended");
});

test("sign up and password reset", async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, "Create an account").click();
  await capture(getText(page, "Your name"), "sign-up");
  await getButton(page, "Create account").click();
  await capture(getText(page, "Enter your name."), "sign-up-errors");

  await goBack(page);
  await getButton(page, "Forgot your password?").click();
  await capture(getText(page, "Get a code by email"), "code-request");
  await fillField(page, "Email", createLongEmail());
  await getButton(page, "Send code").click();
  await capture(getText(page, "New password"), "password-reset");
});

test("sign in with a code, as a new account", async ({ stack, openDevice }) => {
  const email = createLongEmail();
  const page = await openDevice();
  await fillField(page, "Email", email);
  await getButton(page, "Email me a code").click();
  const code = await stack.mailReceiver.waitForCode(email);
  await fillField(page, "Code", code === "000000" ? "111111" : "000000");
  await capture(page.getByText("That code is wrong"), "code-refused");

  await fillField(page, "Code", code);
  await capture(getText(page, "What should we call you?"), "name");
});

test("confirming the email address", async ({ stack, openDevice }) => {
  const page = await openDevice(await createUnconfirmedAccount(stack));
  await capture(getButton(page, "Enter code"), "unconfirmed");
  await getButton(page, "Enter code").click();
  await capture(getText(page, "Check your email"), "confirm-email");
  await getButton(page, "Change email").click();
  await capture(page.getByRole("dialog"), "correct-email");
});
