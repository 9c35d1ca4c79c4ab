const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', 'test/**/*.{js,ts,tsx}', 'e2e/**/*.ts'];

/** Forbids `layer` to import from any of `others`. */
const bar = (layer, ...others) =>
  others.map((other) => ({ target: `./src/${layer}`, from: `./src/${other}` }));

const LAYERS = [
  ...bar('core', 'api', 'ui', 'components', 'app'),
  ...bar('api', 'ui', 'components', 'app'),
  ...bar('ui', 'core', 'api', 'components', 'app'),
  ...bar('components', 'app', 'api/server', 'api/cli'),
  ...bar('app', 'core', 'api'),
  { target: './src/core/sim', from: './src/core', except: ['./sim'] },
];

module.exports = defineConfig([
  globalIgnores(['build', 'dist', 'public', 'gallery', 'ios', 'android', '.expo', '**/generated']),
  expo,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: { 'no-undef': 'off' },
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type checker already covers these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Fiber's elements take three's properties.
      'react/no-unknown-property': 'off',
    },
  },
  {
    files: ['*.js', 'scripts/**/*.{mjs,mts,ts}', '{modules,plugins}/**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYERS }] },
  },
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|node:)', message: 'core is pure TypeScript.' }] },
      ],
    },
  },
  {
    files: ['src/core/sim/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The kernel imports nothing outside itself.' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'sin',
          'cos',
          'tan',
          'asin',
          'acos',
          'atan',
          'atan2',
          'tanh',
          'exp',
          'log',
          'log2',
          'log10',
          'pow',
          'cbrt',
          'hypot',
          'random',
        ].map((property) => ({
          object: 'Math',
          property,
          message: 'It differs between builds: use math.ts or random.ts.',
        })),
      ],
    },
  },
]);
