import createAppConfig from "../../app.config";

function getApiBaseUrl(env) {
  jest.replaceProperty(process, "env", env);
  return createAppConfig({ config: {} }).extra.apiBaseUrl;
}

afterEach(() => jest.restoreAllMocks());

test("API_BASE_URL reaches the app without its trailing slash", () => {
  expect(getApiBaseUrl({ API_BASE_URL: "https://api.example.com/" })).toBe(
    "https://api.example.com",
  );
});

test.each([undefined, "http://api.example.com"])(
  "a production build refuses API_BASE_URL=%s",
  (apiBaseUrl) => {
    const env = { EAS_BUILD_PROFILE: "production", API_BASE_URL: apiBaseUrl };
    expect(() => getApiBaseUrl(env)).toThrow("requires an https:// URL");
  },
);

test("a development build needs no address", () => {
  expect(getApiBaseUrl({ EAS_BUILD_PROFILE: "development" })).toBeUndefined();
});
