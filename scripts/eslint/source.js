// Syntax and globals that product code must not use.
const NOT_IN_HERMES =
  'Hermes, the JavaScript engine on phones, lacks this API.';

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'localStorage',
  'process',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...MISSING_GLOBALS.map(property => ({ object: 'globalThis', property })),
];

const MISSING_RETURN_TYPE = {
  selector: 'FunctionDeclaration:not([returnType]) > .id',
  message: 'Declare the return type.',
};

const BROWSER_BRANCH = {
  selector:
    'BinaryExpression[left.object.name="Platform"][left.property.name="OS"][right.value="web"]',
  message: 'The entry point supplies platform differences through Device.',
};

const COLOUR_PATTERN = '/^(#([0-9a-f]{3,4}){1,2}$|(rgb|hsl)a?\\()/i';

const COLOUR_LITERAL = {
  selector: `Literal[value=${COLOUR_PATTERN}], TemplateElement[value.raw=${COLOUR_PATTERN}]`,
  message: 'Define colours in src/theme.',
};

const restrictSyntax = (...restrictions) => ({
  'no-restricted-syntax': ['error', MISSING_RETURN_TYPE, ...restrictions],
});

module.exports = {
  overrides: [
    {
      files: ['App.tsx', 'common/**', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: NOT_IN_HERMES })),
          { name: '__DEV__', message: 'Entry points choose implementations.' },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(api => ({
            ...api,
            message: NOT_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['{bench,common,dev,scripts,server}/**/*.{ts,tsx,mts}'],
      rules: restrictSyntax(),
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictSyntax(BROWSER_BRANCH, COLOUR_LITERAL),
    },
    { files: ['src/theme/**'], rules: restrictSyntax(BROWSER_BRANCH) },
  ],
};
