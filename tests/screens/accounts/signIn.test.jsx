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

test("hides the splash screen once the first screen is ready", async () => {
  const hideSplashScreen = jest.fn();
  await renderApp({ api }, { device: createFakeServices(api, { hideSplashScreen }) });
  expect(hideSplashScreen).toHaveBeenCalled();
});

describe("with a password", () => {
  test("opens Organisations", async () => {
    await renderApp({ api });
    await signInWithPassword(account.password);
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });

  test("refuses a wrong password and keeps the email", async () => {
    await renderApp({ api });
    await signInWithPassword("wrong-password");
    expect(
      screen.getByText("That email and password don't match. Try again, or sign in with a code."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("shows a network error when offline", async () => {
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
  async function requestCode(email = EMAIL) {
    await renderApp({ api });
    await enterText("Email", email);
    await pressButton("Email me a code");
  }

  const submitCode = (code) => enterText("Code", code);

  test("opens Organisations on the sixth digit", async () => {
    await requestCode();
    await submitCode(api.getCode(EMAIL));
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });

  test("asks for the address when Sign in has no valid one", async () => {
    await requestCode("asha");
    await enterText("Email", EMAIL);
    await pressButton("Send code");
    expect(screen.getByText("Check your email")).toBeOnTheScreen();
  });

  test("returns to Sign in on Back without a discard dialog", async () => {
    await requestCode();
    await enterText("Code", "12");
    await pressButton("Back");
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("refuses a wrong code", async () => {
    await requestCode();
    await submitCode(api.getCode(EMAIL) === "000000" ? "111111" : "000000");
    expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test("sends another code on request", async () => {
    await requestCode();
    await pressButton("Resend code");
    expect(await screen.findByText("We've sent a new code.")).toBeOnTheScreen();
  });

  test("returns to the address that was entered", async () => {
    await requestCode();
    await pressButton("Change email");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("asks a new account for its name before Organisations", async () => {
    await requestCode("new@example.com");
    await submitCode(api.getCode("new@example.com"));
    await enterText("Your name", "Dev Patel");
    await pressButton("Continue");
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });
});

describe("a password reset", () => {
  const password = "another-password";

  beforeEach(async () => {
    await renderApp({ api });
    await enterText("Email", EMAIL);
    await pressButton("Forgot your password?");
    await pressButton("Send code");
    await enterText("Code", api.getCode(EMAIL));
    await enterText("New password", password);
    await pressButton("Set password and sign in");
  });

  test("opens Organisations", () => {
    expect(getOrganisationsHeading()).toBeOnTheScreen();
  });

  test("stores the new password", async () => {
    const loginPromise = api.createRequester()("POST", "/auth/login", { email: EMAIL, password });
    await expect(loginPromise).resolves.toHaveProperty("token");
  });
});

describe("after a 401", () => {
  beforeEach(async () => {
    const { device } = await renderApp({ api }, { account });
    await applyChange(() => {
      device.setSwitches({ refusalStatus: 401 });
      device.setForeground(true);
    });
  });

  test("Sign in explains that the session ended", () => {
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });

  test("Sign in has the session's address", () => {
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });
});
