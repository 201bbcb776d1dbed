import { getButton, getRow, getText } from "../support/controls";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

test("members, as the Owner", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await getButton(page, "Members").click();
  await capture(getText(page, "Pending invites"), "owner");
});

test("members, during the first load", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await getButton(page, "Members").click();
  await capture(page.getByRole("heading", { name: "Members" }), "first-load");
});

test("members, when the first load fails", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await getButton(page, "Members").click();
  await capture(getButton(page, "Retry"), "load-error");
});
