const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/**
 * Keeps the Documents directory, which holds the encrypted journal photos, out of iOS backups.
 * Their key is never backed up, so a restored copy would be unreadable. expo-file-system has no
 * API for this attribute.
 */
module.exports = function withDocumentsBackupExclusion(config) {
  return withAppDelegate(config, delegateConfig => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'documents-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
