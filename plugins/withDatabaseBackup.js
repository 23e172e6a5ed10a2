const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');
const withApplicationAttributes = require('./withApplicationAttributes');

const RULES_DIRECTORY = path.join(__dirname, 'backupRules');

const copyRuleFiles = (config) => {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  fs.cpSync(RULES_DIRECTORY, outputDirectory, { recursive: true });
  return config;
};

// Replaces expo-secure-store's backup rules, which omit AsyncStorage's database. These rules omit the
// shared preferences, since another device cannot decrypt the session token stored there.
module.exports = (config) =>
  withApplicationAttributes(withDangerousMod(config, ['android', copyRuleFiles]), {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
