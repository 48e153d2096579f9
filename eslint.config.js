const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['test/**', '**/*.test.ts', '**/*.test.tsx'];
const LAYERS = ['core', 'locales', 'lib', 'components', 'app', 'functions', 'dev', 'test'];
const FIREBASE = '@?firebase';
const REACT = 'react|@?expo';

/** Lets a folder import only the listed folders, and none of the packages that `banned` matches. */
function layer(folder, allowed, banned) {
  const others = LAYERS.filter((name) => !allowed.some((path) => path.split('/')[0] === name));
  const patterns = [
    {
      regex: `^@/(?!(${allowed.join('|')})(/|$))`,
      message: `${folder} may import only ${allowed.join(', ')}.`,
    },
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message: 'Import other folders through @/.' },
    ...(banned ? [{ regex: `^(${banned})`, message: `${folder} must not depend on this package.` }] : []),
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_LACKS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'NumberFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this, or gives another result.' }));

const WORD = '/[A-Za-z]{2}/';
const TEXT_PROP =
  '/^(title|subtitle|label|.+Label|aria-label|placeholder|text|hint|body|aside|status|error)$/';
const UNTRANSLATED = [
  `JSXText[value=${WORD}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=${WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > ConditionalExpression > Literal[value=${WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.cooked=${WORD}]`,
].map((selector) => ({ selector, message: 'Put this text in locales/ and show it with t().' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'dev/.data', 'test-results', 'uniwind-types.d.ts'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly', jest: 'readonly' } },
  },
  layer('core', ['core'], `${FIREBASE}|${REACT}|node:`),
  layer('locales', ['locales', 'core'], `${FIREBASE}|${REACT}`),
  layer('lib', ['lib', 'core', 'locales']),
  layer('components', ['components', 'lib', 'core', 'locales'], FIREBASE),
  layer('components/ui', ['components/ui', 'core'], FIREBASE),
  layer('app', ['app', 'components', 'lib', 'core'], FIREBASE),
  layer('functions', ['functions', 'core', 'locales'], REACT),
  layer('dev', ['App', ...LAYERS.filter((name) => name !== 'test')]),
  {
    files: ['core/**', 'lib/**', 'components/**', 'app/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...HERMES_LACKS] },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED] },
  },
]);
