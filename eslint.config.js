const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVICE_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  'expo-audio',
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-web-browser',
  'react-native-maps',
  'react-native-nfc-manager',
];
const USE_SERVICES_MESSAGE = 'Only src/device/ imports this module. Call useServices() instead.';

const COLOR_LITERAL_RULE = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Take colors from the theme.',
};
const APP_SYNTAX_RULES = [
  {
    selector: 'JSXText[value=/[a-z]{2}/i]',
    message: 'Translate user-visible text with t().',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'src/ has no branch for the web platform. Pass a fake service from dev/ instead.',
  },
  {
    selector:
      "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
    message: 'Read the current time from the clock service.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/api/generated/', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These three parse every imported package, which triples the run time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['index.js', 'src'], from: ['bench', 'dev', 'e2e', '__tests__'] },
            { target: ['src/api', 'src/lib'], from: ['src/store', 'src/screens'] },
            { target: ['src/App.js', 'src/!(device)/**'], from: 'src/device' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Linking', 'Share', 'Vibration'],
              message: "Use the app's own dialogs, or a service from useServices().",
            },
            { name: '@expo/vector-icons', message: 'Import Ionicons alone, to bundle one font.' },
          ],
          patterns: [{ group: DEVICE_MODULES, message: USE_SERVICES_MESSAGE }],
        },
      ],
      'no-restricted-syntax': ['error', COLOR_LITERAL_RULE, ...APP_SYNTAX_RULES],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX_RULES] },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'bench/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright names the callback of a fixture `use`, and requires a destructured first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
