import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { createFakeApi } from "../../../dev/fake-api";
import { inviteMember } from "../../../dev/stack/apiSetup";
import { enterText, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";
import { signUpUnconfirmed } from "../../support/signUpUnconfirmed";

describe("signing up", () => {
  async function submitSignUp(
    api,
    { email = "asha@example.com", password = "correct-horse" } = {},
  ) {
    await renderApp({ api });
    await pressButton("Create an account");
    await enterText("Your name", "Asha Rao");
    await enterText("Email", email);
    await enterText("Password", password);
    await pressButton("Create account");
  }

  test("opens Organisations with a prompt to confirm the address", async () => {
    await submitSignUp(createFakeApi());
    expect(screen.getByRole("button", { name: "Enter code" })).toBeOnTheScreen();
  });

  test("refuses a short password", async () => {
    await submitSignUp(createFakeApi(), { password: "short" });
    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
  });

  test("shows an error when the address has an account", async () => {
    const { api, owner } = await seedTeam();
    await submitSignUp(api, { email: owner.email });
    expect(screen.getByText(/already an account with this email/)).toBeOnTheScreen();
  });
});

describe("confirming the address", () => {
  async function openConfirmation(api, email) {
    const app = await renderApp({ api }, { account: await signUpUnconfirmed(api, email) });
    await pressButton("Enter code");
    return app;
  }

  const submitCode = (code) => enterText("Code", code);

  test("reveals the invites to it", async () => {
    const { api, owner, orgId } = await seedTeam();
    await inviteMember(owner, orgId, "Asha@Example.com", "consultant");
    await openConfirmation(api, "asha@example.com");
    await submitCode(api.getCode("asha@example.com"));
    expect(screen.getByRole("button", { name: "Accept invite to City Lab" })).toBeOnTheScreen();
  });

  test("requests a code when the correction leaves the address unchanged", async () => {
    const { device } = await openConfirmation(createFakeApi(), "asha@example.com");
    await pressButton("Change email");
    await pressButton("Send code");
    expect(device.requests.map(({ path }) => path)).toContain("/auth/code");
  });

  test("sends a new code once that of the sign-up has expired", async () => {
    let serverClockOffsetMs = -millisecondsInDay;
    const api = createFakeApi({ getNowMs: () => Date.now() + serverClockOffsetMs });
    const account = await signUpUnconfirmed(api, "asha@example.com");
    serverClockOffsetMs = 0;
    await renderApp({ api }, { account });
    await pressButton("Email me a code");
    await submitCode(api.getCode("asha@example.com"));
    expect(await screen.findByText("Your email is confirmed.")).toBeOnTheScreen();
  });

  test("works with the code sent to a corrected address", async () => {
    const api = createFakeApi();
    await openConfirmation(api, "ahsa@example.com");
    await pressButton("Change email");
    await enterText("Email", "asha@example.com");
    await pressButton("Send code");
    await submitCode(api.getCode("asha@example.com"));
    expect(await screen.findByText("Your email is confirmed.")).toBeOnTheScreen();
  });
});
