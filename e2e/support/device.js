// What a phone does around the app. A device is a Playwright page in a context of its own.

// Chromium treats an intercepted document as public, so it needs this to reach the local API.
const LOOPBACK_PERMISSION = "local-network-access";

/** Airplane mode. The app's own files stay available, as they do in an installed app. */
export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Serves the app's files from outside the browser, so that `page.reload()` works offline. */
export async function installApp(context, appOrigin) {
  await context.grantPermissions([LOOPBACK_PERMISSION, "camera"]);
  await context.route(`${appOrigin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // With a running Metro server, saving a file would otherwise reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
}

function toPlaywrightFile(file) {
  return typeof file === "string" ? file : { ...file, buffer: Buffer.from(file.buffer) };
}

/** Taps `button`, and answers its picker with `files`: paths, or `{name, mimeType, buffer}`. */
export async function pickFiles(button, files) {
  const fileChooserPromise = button.page().waitForEvent("filechooser");
  await button.click();
  await (await fileChooserPromise).setFiles(files.map(toPlaywrightFile));
}

export async function denyCameraPermission(page) {
  // Chromium denies whatever a context's grant omits.
  await page.context().clearPermissions();
  await page.context().grantPermissions([LOOPBACK_PERMISSION]);
}

/** `permission` is "default", "granted" or "denied". The app reads it on returning to the foreground. */
export function setNotificationPermission(page, permission) {
  return page.evaluate((value) => {
    Object.defineProperty(Notification, "permission", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, permission);
}
