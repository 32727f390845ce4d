module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      { allowlist: ['SERVER_URL'], allowUndefined: false, quiet: true },
    ],
    // The plugin treats an empty value as undefined, so optional settings have their own module.
    [
      'module:react-native-dotenv',
      {
        moduleName: '@env/optional',
        allowlist: ['GOOGLE_MAPS_API_KEY', 'SENTRY_DSN'],
        quiet: true,
      },
      'optional-settings',
    ],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
