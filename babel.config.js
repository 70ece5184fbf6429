const {
  bundledSettings,
  readPhoneSettings,
} = require('./scripts/phoneSettings.cjs');

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Told the runtime's version, Babel shares its newer helpers between modules.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  plugins: [
    [
      'transform-define',
      {
        __BUILD_SETTINGS__: bundledSettings(readPhoneSettings(), {
          platform: api.caller(caller => caller?.platform),
          release: !api.env(['development', 'test']),
        }),
      },
    ],
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
});
