const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default is 6 MB. The 200,000 solves that the app accepts take about 40 MB, and an import or a
// restore holds the old and the new copy until it commits. The file grows only as it is used.
const DATABASE_SIZE_MB = 256;

module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
