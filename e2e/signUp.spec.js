import { createUniqueEmail } from "../dev/stack/apiSetup";
import { getText } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { confirmEmail, signUp } from "./support/flows";

test("a new user signs up and confirms the address with the emailed code", async ({
  openDevice,
  stack,
}) => {
  const email = createUniqueEmail();
  const page = await openDevice();

  await signUp(page, { displayName: "Meera Nair", email });
  await confirmEmail(page, stack, email);

  await expect(getText(page, "Your email is confirmed.")).toBeVisible();
});
