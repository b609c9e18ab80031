const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = require('expo/config-plugins');

// The default of 6 MB is too small for years of saved recipes.
const ASYNC_STORAGE_SIZE_MB = '64';

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });
}

/**
 * Android 11 and later hide other apps unless the manifest declares a query for them.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const whatsAppQuery = {
      package: ['com.whatsapp', 'com.whatsapp.w4b'].map((name) => ({ $: { 'android:name': name } })),
    };
    const otherQueries = (manifest.queries ?? []).filter(
      (query) => query.package?.[0]?.$['android:name'] !== 'com.whatsapp',
    );
    manifest.queries = [...otherQueries, whatsAppQuery];
    return manifestConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withAsyncStorageSize, withWhatsAppQuery]);
