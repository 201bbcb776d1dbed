const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
const MAX_API_LEVEL = 28;

/**
 * Declares the storage permission only up to Android 9, where expo-image-picker requires it for the
 * camera. The modules' manifests declare it up to Android 12.
 */
module.exports = function withCameraStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const attributes = {
      "android:name": PERMISSION_NAME,
      "android:maxSdkVersion": String(MAX_API_LEVEL),
      "tools:replace": "android:maxSdkVersion",
    };
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== PERMISSION_NAME),
      { $: attributes },
    ];
    return modConfig;
  });
};
