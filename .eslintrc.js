module.exports = {
  root: true,
  extends: [
    '@react-native',
    './scripts/eslint/boundaries.js',
    './scripts/eslint/source.js',
  ],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/server/dist/',
    '/vendor/',
  ],
  rules: {
    'no-bitwise': 'off',
    'no-empty': 'error',
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        // import/no-cycle ignores an import only if it is marked as a type.
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { disallowTypeAnnotations: false },
        ],
        'no-undef': 'off',
      },
    },
    {
      files: ['./*.config.js', 'scripts/**/*.js', 'test/**/*.js'],
      env: { node: true },
    },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 2022 } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
