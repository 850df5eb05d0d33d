const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

async function addInternetPermission(config) {
  for (const sourceSet of DEBUG_SOURCE_SETS) {
    const manifestPath = path.join(
      config.modRequest.platformProjectRoot,
      'app/src',
      sourceSet,
      'AndroidManifest.xml'
    );
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
  }
  return config;
}

/** The main manifest removes INTERNET, which debug builds need to reach Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, ['android', addInternetPermission]);
};
