const { withEntitlementsPlist } = require("expo/config-plugins");

// The expo-notifications plugin always adds the push entitlement, which local notifications do not
// use. Mods run in reverse order, so this plugin must be listed before that one.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
