const { withAppDelegate } = require('expo/config-plugins');
const withAndroidXml = require('./android-xml');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DOCUMENTS = `    // Keeps the sealed store and map packs out of iCloud and computer backups.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

const everything = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** From Android 12, `allowBackup` no longer stops a transfer to a new phone; iOS has no setting at all. */
module.exports = function withNoSystemBackup(config) {
  const android = withAndroidXml(config, {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${everything}</cloud-backup><device-transfer>${everything}</device-transfer></data-extraction-rules>`,
  });
  return withAppDelegate(android, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The app delegate has no launch method to exclude backups in');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`);
    return mod;
  });
};
