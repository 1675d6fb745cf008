const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// The directory of src/services/fileStore.js. Android backs up nothing once an app exceeds 25 MB,
// and media can be downloaded again. A rule set with no <include> keeps everything else.
const RULES = { exclude: { $: { domain: 'file', path: 'media/' } } };

// Android 11 and older read the first attribute, and later versions the second.
const RESOURCES = [
  {
    attributeName: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  {
    attributeName: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attributeName, resourceName } of RESOURCES) {
    application.$[attributeName] = `@xml/${resourceName}`;
  }
  return config;
}

async function writeResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const { resourceName, xml } of RESOURCES) {
    await XML.writeXMLAsync({ path: path.join(directory, `${resourceName}.xml`), xml });
  }
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  const configWithAttributes = withAndroidManifest(config, addManifestAttributes);
  return withDangerousMod(configWithAttributes, ['android', writeResources]);
};
