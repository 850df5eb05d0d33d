const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function disableFirebaseAutoInit(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(config.modResults);
  addMetaDataItemToMainApplication(
    application,
    'firebase_messaging_auto_init_enabled',
    'false'
  );
  return config;
}

/** Must be listed before expo-notifications, because mods run in reverse order. */
module.exports = function withoutRemotePush(config) {
  return withAndroidManifest(
    withEntitlementsPlist(config, removePushEntitlement),
    disableFirebaseAutoInit
  );
};
