module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      {
        allowlist: ['GOOGLE_MAPS_API_KEY', 'SENTRY_DSN', 'SERVER_URL'],
        allowUndefined: false,
        path: process.env.ENV_FILE ?? '.env',
        quiet: true,
      },
    ],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
