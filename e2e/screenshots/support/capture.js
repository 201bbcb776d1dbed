import path from "node:path";

import { test } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../dev/stack/paths";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/screenshots");
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
// A4 at 96 dpi, without the margins of the reports.
const PRINT_VIEWPORT = { width: 688, height: 1009 };
// A list measures its rows, and lays them out again, over several frames.
const LAYOUT_DELAY_MS = 300;

/** Waits for the new layout, which may replace elements. */
async function resizePage(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function saveScreenshot(page, fileName, options) {
  const areaName = path.basename(test.info().file, ".spec.js");
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, areaName, fileName), ...options });
}

/**
 * Saves the page at 390 pt and at 320 pt, once `locator` is visible. The locator identifies the
 * state, so a capture of the wrong state fails. `onResize` restores a state that a resize ends.
 */
export async function capture(locator, name, { onResize } = {}) {
  const page = locator.page();
  await locator.first().scrollIntoViewIfNeeded();
  await page.mouse.move(0, 0);
  await saveScreenshot(page, `${name}-390.png`);

  await resizePage(page, SMALL_VIEWPORT);
  await onResize?.();
  await locator.first().scrollIntoViewIfNeeded();
  await saveScreenshot(page, `${name}-320.png`);

  await resizePage(page, REGULAR_VIEWPORT);
  await onResize?.();
}

/** Opens the menu of `button`, captures it and leaves it open. A resize closes Paper's Menu. */
export async function captureMenu(button, name) {
  const firstItem = button.page().getByRole("menuitem").first();
  async function openMenu() {
    await firstItem.waitFor({ state: "detached" });
    await button.click();
    await firstItem.waitFor();
  }
  await openMenu();
  await capture(firstItem, name, { onResize: openMenu });
}

/** Saves the whole of a report's HTML with its print styles. */
export async function capturePrintedPage(page, name) {
  await page.emulateMedia({ media: "print" });
  await page.setViewportSize(PRINT_VIEWPORT);
  await saveScreenshot(page, `${name}.png`, { fullPage: true });
}
