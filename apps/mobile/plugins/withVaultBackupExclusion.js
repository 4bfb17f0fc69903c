const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// expo-file-system cannot set this attribute. On a directory it covers all of the content.
const SWIFT_SOURCE = `    var vaultDirectory = URL.documentsDirectory.appendingPathComponent("vault", isDirectory: true)
    var vaultResourceValues = URLResourceValues()
    vaultResourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: vaultDirectory, withIntermediateDirectories: true)
      try vaultDirectory.setResourceValues(vaultResourceValues)
    } catch {
      NSLog("Cannot exclude the vault directory from backups: %@", error.localizedDescription)
    }`;

/**
 * Excludes `Documents/vault` from iCloud and computer backups, at each launch.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withVaultBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "vault-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
