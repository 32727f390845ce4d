module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'server/dist/', 'vendor/'],
  rules: { 'no-bitwise': 'off', 'no-void': 'off' },
  overrides: [{ files: ['*.mts'], parser: '@typescript-eslint/parser' }],
};
