const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    if let documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var databaseDirectoryURL = documentsURL.appendingPathComponent("SQLite", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: databaseDirectoryURL, withIntermediateDirectories: true)
        try databaseDirectoryURL.setResourceValues(resourceValues)
      } catch {
        NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
      }
    }`;

function addBackupExclusion(config) {
  // mergeContents throws if the anchor is missing, so a template change fails the prebuild.
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: SWIFT_SOURCE,
    tag: 'jeonnal-backup-exclusion',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

/** Keeps expo-sqlite's directory out of iCloud backups, which no Expo API can do. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, addBackupExclusion);
};
