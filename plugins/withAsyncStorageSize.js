const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Ten years of records take 7 MB, which exceeds AsyncStorage's default limit of 6 MB on Android.
const DATABASE_SIZE_MB = 50;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
