module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/+$/, "");
  // A development build loads the dev/ entry point, which derives the address from Metro's host.
  const buildProfile = process.env.EAS_BUILD_PROFILE;
  if (buildProfile && buildProfile !== "development" && !apiBaseUrl?.startsWith("https://")) {
    throw new Error(`API_BASE_URL=${apiBaseUrl}; profile=${buildProfile} requires an https:// URL`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl } };
};
