const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets `attributes` on the `<application>` element of the Android manifest. */
module.exports = (config, attributes) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    Object.assign(application.$, attributes);
    return manifestConfig;
  });
