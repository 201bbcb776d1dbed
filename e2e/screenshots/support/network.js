// Puts one device into a loading, error or refused state. `pattern` is a glob or a RegExp of the
// URL. Each function resolves with the function that ends its effect.

export async function holdRequests(page, pattern) {
  let releaseRequests;
  const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(pattern, async (route) => {
    await releasePromise;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers with the API's error body, by default that of a server fault. */
export async function failRequests(page, pattern, { method, status = 500, code } = {}) {
  function handleRoute(route) {
    if (method && route.request().method() !== method) {
      return route.fallback();
    }
    return route.fulfill({
      status,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: code ?? "internal_error", message: `simulated response with status=${status}` },
    });
  }
  await page.route(pattern, handleRoute);
  return () => page.unroute(pattern, handleRoute);
}
