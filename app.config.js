function isReleaseBuild({ EAS_BUILD_PROFILE: profile, NODE_ENV: mode }) {
  // Outside EAS, Expo's CLI sets NODE_ENV=production for an export and for a release variant.
  return profile ? profile !== "development" : mode === "production";
}

module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/+$/, "");
  const isHttpsUrl = apiBaseUrl?.startsWith("https://") && URL.canParse(apiBaseUrl);
  // A development build loads the dev/ entry point, which derives the address from Metro's host.
  if (isReleaseBuild(process.env) && !isHttpsUrl) {
    throw new Error(`API_BASE_URL=${apiBaseUrl}; a release build requires an https:// URL`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl } };
};
