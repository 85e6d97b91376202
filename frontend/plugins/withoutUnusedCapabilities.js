const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Expo adds a push entitlement for expo-notifications and background fetch for expo-task-manager.
 * Our notifications are local and our one task is location. Plugins listed first run last.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
};
