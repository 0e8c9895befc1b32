import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { STORAGE_DIRECTORY_NAME } from '../constants/storage';

const SWIFT_SOURCE = `    var storageDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${STORAGE_DIRECTORY_NAME}", isDirectory: true)
    var storageResourceValues = URLResourceValues()
    storageResourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      try storageDirectory.setResourceValues(storageResourceValues)
    } catch {
      NSLog("Cannot exclude %@ from backups: %@", storageDirectory.path, error.localizedDescription)
    }`;

/** Excludes maps and tracks from iOS backups at each launch. No Expo module sets this resource value. */
export const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
