const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MEGABYTES = 512;

/** Android caps AsyncStorage at 6 MB, which a few years of records outgrow. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES),
    );
    return mod;
  });
