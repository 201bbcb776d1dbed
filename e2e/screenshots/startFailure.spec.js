import { getAccountCacheKey } from "../../src/sync/storageKeys";
import { getText } from "../support/controls";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { setStorageValue } from "./support/storage";

test("a session that cannot start", async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await getText(page, "City Lab").waitFor();
  const outOfRangeOffset = JSON.stringify({ clockOffsetMs: 1e20 });
  await setStorageValue(page, getAccountCacheKey(team.owner.id), outOfRangeOffset);
  await page.reload();
  await capture(getText(page, "Tickmark couldn't start."), "start-failure");
});
