import { screen } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fake-api";
import { createAccount } from "../../../dev/stack/apiSetup";
import { createFakeServices } from "../../support/fakeServices";
import { enterText, pressButton } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";

const EMAIL = "asha@example.com";

let api;
let account;

beforeEach(async () => {
  api = createFakeApi();
  account = await createAccount(api, { email: EMAIL, displayName: "Asha Rao" });
});

const getOrganisationsHeading = () => screen.getByRole("heading", { name: "Organisations" });

async function signInWithPassword(password) {
  await enterText("Email", EMAIL);
  await enterText("Password", password);
  await pressButton("Sign in");
}

async function requestCode(entryButtonName, email = EMAIL) {
  await renderApp({ api });
  await enterText("Email", email);
  await pressButton(entryButtonName);
  await pressButton("Send code");
}

test("hides the splash screen once the first screen is ready", async () => {
  const hideSplashScreen = jest.fn();
  await renderApp({ api }, { device: createFakeServices(api, { hideSplashScreen }) });
  expect(hideSplashScreen).toHaveBeenCalled();
});

describe("with a password", () => {
  test("leads to Organisations", async () => {
    await renderApp({ api });
    await signInWithPassword(account.password);
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });

  test("refuses a wrong password and keeps the email", async () => {
    await renderApp({ api });
    await signInWithPassword("wrong-password");
    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("says that it needs a connection when offline", async () => {
    const { device } = await renderApp({ api });
    await applyChange(() => device.setOffline(true));
    await signInWithPassword(account.password);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test("reveals the password on request", async () => {
    await renderApp({ api });
    await pressButton("Show password");
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });
});

describe("with a code", () => {
  async function submitCode(code) {
    await enterText("Code", code);
    await pressButton("Sign in");
  }

  test("leads to Organisations", async () => {
    await requestCode("Email me a code");
    await submitCode(api.getCode(EMAIL));
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });

  test("refuses a wrong code", async () => {
    await requestCode("Email me a code");
    await submitCode(api.getCode(EMAIL) === "000000" ? "111111" : "000000");
    expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test("sends another code on request", async () => {
    await requestCode("Email me a code");
    await pressButton("Resend code");
    expect(await screen.findByText("We've sent a new code.")).toBeOnTheScreen();
  });

  test("returns to the address that was entered", async () => {
    await requestCode("Email me a code");
    await pressButton("Change email");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("asks a new account for its name before Organisations", async () => {
    await requestCode("Email me a code", "new@example.com");
    await submitCode(api.getCode("new@example.com"));
    await enterText("Your name", "Dev Patel");
    await pressButton("Continue");
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });
});

test("a password reset sets the new password and signs in", async () => {
  await requestCode("Forgot your password?");
  await enterText("Code", api.getCode(EMAIL));
  await enterText("New password", "another-password");
  await pressButton("Set password and sign in");

  expect(getOrganisationsHeading()).toBeOnTheScreen();
  const login = api.createRequester()("POST", "/auth/login", {
    email: EMAIL,
    password: "another-password",
  });
  await expect(login).resolves.toHaveProperty("token");
});

test("a 401 returns to Sign in with an explanation", async () => {
  const { device } = await renderApp({ api }, { account });
  await applyChange(() => {
    device.setSwitches({ refusalStatus: 401 });
    device.setForeground(true);
  });
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});
