const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Sets entries of `gradle.properties`.
 * @type {import("expo/config-plugins").ConfigPlugin<Record<string, string>>}
 */
module.exports = function withGradleSettings(config, properties) {
  return withGradleProperties(config, (modConfig) => {
    for (const [key, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, key, value);
    }
    return modConfig;
  });
};
