const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

// Android's default limit of 6 MB would hold the text of only about 150 verbs.
const SIZE_LIMIT_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(SIZE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
};
