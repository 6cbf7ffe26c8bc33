const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'e2e/**'];

const COLOR_MESSAGE = 'Colours belong in src/styles/palettes.ts.';
const WRITTEN_COLOR = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl|hwb|oklch)a?\\(/i';
const COLOR_PROPERTY = '/([cC]olor|^fill|^stroke)$/';
const COLOR_LITERALS = [
  `Literal[value=${WRITTEN_COLOR}]`,
  `TemplateElement[value.raw=${WRITTEN_COLOR}]`,
  // A named colour, such as 'red', in a style or on a native component. Our own take a role's name.
  `Property[key.name=/[cC]olor$/] > Literal.value`,
  `JSXOpeningElement[name.name!=/^(AppText|LiveText|Figure|Icon|Glyph)$/] > JSXAttribute[name.name=${COLOR_PROPERTY}] > Literal`,
].map((selector) => ({ selector, message: COLOR_MESSAGE }));

// Outside a Text it is a red error on a phone, which neither a browser nor Jest shows.
const BARE_SPACE = {
  selector:
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/^\\s+$/], JSXText[value=/^ +$/]',
  message: 'A bare space must not stand between elements. Use a gap, or put it inside the string.',
};

/** Imports run down this list, never up. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'api',
  'styles',
  'i18n',
  'utils',
  'types',
];
const ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  { target: './domain', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: ['./server', './src/__tests__'] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'test-results', '.expo', 'android', 'ios'] },
  expo,
  {
    files: ['*.js', 'scripts/**', 'bin/store-companion'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  {
    ignores: [...TESTS, 'src/styles/palettes.ts'],
    rules: { 'no-restricted-syntax': ['error', ...COLOR_LITERALS, BARE_SPACE] },
  },
]);
