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

describe.each([
  { EAS_BUILD_PROFILE: "production" },
  { EAS_BUILD_PROFILE: "preview" },
  { NODE_ENV: "production" },
])("a release build with %j", (buildEnv) => {
  test.each([undefined, "", "http://api.example.com", "api.example.com", "https://api example"])(
    "refuses API_BASE_URL=%j",
    (apiBaseUrl) => {
      const env = { ...buildEnv, API_BASE_URL: apiBaseUrl };
      expect(() => getApiBaseUrl(env)).toThrow("requires an https:// URL");
    },
  );

  test("accepts an HTTPS URL", () => {
    const env = { ...buildEnv, API_BASE_URL: "https://example.com/api" };
    expect(getApiBaseUrl(env)).toBe("https://example.com/api");
  });
});

test("a development build needs no address", () => {
  expect(getApiBaseUrl({ EAS_BUILD_PROFILE: "development" })).toBeUndefined();
});
