const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readPhoneSettings } = require('./scripts/phoneSettings.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a cached module would keep an old address.
  cacheVersion: JSON.stringify(readPhoneSettings()),
});
