import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// A folder's mark covers all that is later put in it. The widget's words are in the group's Library/Preferences.
const MARK_FOLDERS = `    var diaryFolders = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)
    if let group = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
       let shared = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {
      diaryFolders += ["ExpoWidgets", "Library"].map { shared.appendingPathComponent($0, isDirectory: true) }
    }
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    for var folder in diaryFolders {
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(notBackedUp)
    }`;

/** Keeps the database, the photos and the widget's copy out of iCloud's and Google's backups. */
const withNoCloudBackup: ConfigPlugin = (config) =>
    withAppDelegate({ ...config, android: { ...config.android, allowBackup: false } }, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: MARK_FOLDERS,
            tag: 'no-cloud-backup',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '    //',
        }).contents;
        return mod;
    });

export default withNoCloudBackup;
