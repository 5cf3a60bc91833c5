// Makes room for 500 records' bytes, and keeps all but the sync payload out of Android's backup.
const fs = require('node:fs');
const path = require('node:path');
const { withAndroidManifest, withDangerousMod, withGradleProperties } = require('expo/config-plugins');

const INCLUDE = '<include domain="file" path="sync.json" />';
const RULES = {
  backup_rules: `<full-backup-content>${INCLUDE}</full-backup-content>`,
  extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDE}</cloud-backup><device-transfer>${INCLUDE}</device-transfer></data-extraction-rules>`,
};
const SIZE_KEY = 'AsyncStorage_db_size_in_MB';

function raiseSize(config) {
  config.modResults = [
    ...config.modResults.filter(({ key }) => key !== SIZE_KEY),
    { type: 'property', key: SIZE_KEY, value: '200' },
  ];
  return config;
}

function nameRules(config) {
  Object.assign(config.modResults.manifest.application[0].$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/extraction_rules',
  });
  return config;
}

function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  fs.mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.entries(RULES)) fs.writeFileSync(path.join(folder, `${name}.xml`), xml);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(withGradleProperties(config, raiseSize), nameRules), [
    'android',
    writeRules,
  ]);
