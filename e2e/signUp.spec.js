import { createUniqueEmail } from "../dev/stack/apiSetup";
import { expect, test } from "./support/fixtures";

test("a new user signs up and confirms the address with the emailed code", async ({
  openDevice,
  stack,
}) => {
  const email = createUniqueEmail();
  const page = await openDevice();

  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Meera Nair");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill("correct horse battery");
  await page.getByRole("button", { name: "Create account" }).click();

  await page.getByRole("button", { name: "Enter code" }).click();
  await page
    .getByRole("textbox", { name: "Code" })
    .fill(await stack.mailReceiver.waitForCode(email));
  await page.getByRole("button", { name: "Confirm email" }).click();

  await expect(page.getByText("Your email is confirmed.")).toBeVisible();
});
