const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const demand = (setting) => (mod) => {
  if (process.env[setting]) return mod;
  throw new Error(`Set ${setting} in frontend/.env. The app cannot draw its map without it.`);
};

/**
 * react-native-maps builds without a key, and then fails on the first screen with a map.
 * These checks run only when a native project is generated, so bundling needs no key.
 */
module.exports = function withMapKeysRequired(config) {
  const checked = withAndroidManifest(config, demand('GOOGLE_MAPS_ANDROID_KEY'));
  return withInfoPlist(checked, demand('GOOGLE_MAPS_IOS_KEY'));
};
