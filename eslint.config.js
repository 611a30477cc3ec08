import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Top layer first. A folder may import from its own row and from any row below it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['database', 'api'],
  ['services'],
  ['styles', 'constants', 'utils'],
];
const SERVER_LAYERS = [
  ['controllers', 'jobs', 'commands'],
  ['logic'],
  ['data', 'mail', 'reports', 'pages'],
];

const oneWayZones = (workspace, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${workspace}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((row) => row.map((name) => `${workspace}/${name}`)),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

const zones = [
  ...oneWayZones('mobile', APP_LAYERS),
  ...oneWayZones('server', SERVER_LAYERS),
  { target: ['core', 'server'], from: 'mobile' },
  { target: ['core', 'mobile'], from: 'server' },
  {
    target: ['core', 'mobile', 'server'],
    from: ['dev', 'test', 'bench', 'core/test', 'mobile/test', 'server/test'],
    message: 'The product ships without its stand-ins and tests.',
  },
];

const notInHermes = (feature) => ({ ...feature, message: 'Phones run Hermes, which lacks this.' });
const MISSING_FROM_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/dist-phones/', '**/.expo/', '.data/', 'test-results/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/cache': { lifetime: Infinity },
      'import/core-modules': ['#sha1'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // Its default builds the whole import graph again for each file, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['{server,dev,test,bench}/**', '*/test/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{server,dev,test,bench}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="pluck"] > Literal[value=/[A-Z]\\w*$/]',
          message: 'Knex plucks before columns are renamed: name this one in snake_case.',
        },
      ],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright hands fixtures a function named `use`, which is no React hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['{core,mobile,server}/**'],
    ignores: ['*/test/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
    },
  },
  {
    files: ['{core,server}/**'],
    ignores: ['*/test/**'],
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { devDependencies: false, includeInternal: true },
      ],
    },
  },
  {
    files: ['{core,mobile}/**'],
    ignores: ['*/test/**', '**/*.web.js'],
    rules: {
      'no-restricted-globals': ['error', notInHermes({ name: 'crypto' })],
      'no-restricted-properties': [
        'error',
        notInHermes({ property: 'toSorted' }),
        notInHermes({ object: 'Object', property: 'groupBy' }),
        notInHermes({ object: 'Map', property: 'groupBy' }),
        notInHermes({ object: 'Array', property: 'fromAsync' }),
        ...MISSING_FROM_INTL.map((property) => notInHermes({ object: 'Intl', property })),
      ],
    },
  },
]);
