const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY = 'apply from: "../../plugins/ownSigningKey.gradle"';

/** Expo's template signs a release with the debug key, which everybody has. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });
