const fs = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const ALLOWED_IMPORTS = {
  constants: [],
  localization: [],
  utils: ['constants', 'localization'],
  domain: ['utils', 'constants'],
  store: ['domain', 'utils', 'constants', 'localization'],
  adapters: ['utils', 'constants', 'localization'],
  context: ['store', 'utils', 'constants'],
  components: ['context', 'domain', 'utils', 'constants'],
  screens: ['components', 'context', 'domain', 'utils', 'constants'],
  stacks: ['screens', 'components', 'context', 'constants'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed],
}));

const screenZones = fs.readdirSync(`${__dirname}/src/screens`).map(screen => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
}));

const entryZones = [
  {
    target: 'App.jsx',
    from: 'src',
    except: ['stacks', 'components', 'context', 'store', 'localization'],
  },
  { target: ['index.js', 'App.jsx', 'src'], from: 'dev' },
];

const ICON_BARREL = {
  name: '@fortawesome/free-solid-svg-icons',
  message: 'Import each icon by its own path; the barrel adds 922 kB.',
};

const LOCAL_TIME_MESSAGE =
  'Date keeps its old time zone after travel on Hermes; use utils/dates.js.';

const localTimeProperties = ['FullYear', 'Month', 'Date', 'Day', 'Hours']
  .concat('Minutes', 'TimezoneOffset')
  .map(field => ({ property: `get${field}`, message: LOCAL_TIME_MESSAGE }));

const localTimeCalls = [
  "CallExpression[callee.name='moment']",
  "NewExpression[callee.name='Date'][arguments.length>1]",
].map(selector => ({ selector, message: LOCAL_TIME_MESSAGE }));

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      'no-undef': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-restricted-imports': ['error', { paths: [ICON_BARREL] }],
    },
  },
  {
    files: ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...localTimeProperties,
        { property: 'toSorted', message: 'Node has it, but Hermes does not.' },
      ],
      'no-restricted-syntax': ['error', ...localTimeCalls],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...screenZones, ...entryZones],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'uuid'] }],
    },
  },
  {
    files: ['**/*.test.*', '__tests__/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
