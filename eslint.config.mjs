import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/test/**', 'e2e/**'];

const CONTROL_PAGE_FILES = ['backend/dev/server/control/page/*.js'];

const RESTRICTED_RELEASE_IMPORTS = {
  paths: [
    {
      name: 'date-fns',
      message: 'Import date-fns/<function>; Metro does not tree-shake.',
    },
    { name: 'zod', message: 'Import zod/mini; Metro does not tree-shake.' },
    {
      name: '@expo/vector-icons',
      message: 'Use components/common/Icon; the index bundles every font.',
    },
  ],
  patterns: [
    {
      regex: '(^|/)(dev|test)/|^@mainstay/dev-app',
      message: 'Release code must not import from dev/ or test/.',
    },
  ],
};

const HERMES_MESSAGE =
  'Node and Chromium have this, but Hermes on a phone cannot be relied on to.';

const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'Temporal',
  'window',
];

/** Static members by object. */
const HERMES_MISSING_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const HERMES_MISSING_METHODS = [
  'difference',
  'formatRange',
  'formatToParts',
  'intersection',
  'isSubsetOf',
  'isWellFormed',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
  'union',
];

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...HERMES_MISSING_GLOBALS.map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ...Object.entries(HERMES_MISSING_MEMBERS).flatMap(
        ([object, properties]) =>
          properties.map((property) => ({ object, property })),
      ),
      ...HERMES_MISSING_METHODS.map((property) => ({ property })),
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'ObjectExpression > Property[key.name="timeZone"]',
      message:
        'Hermes mishandles named time zones. Use toHomeDate with an offset.',
    },
    {
      selector: 'JSXAttribute[name.name="aria-live"]',
      message: 'iOS ignores aria-live. Use useAnnouncement.',
    },
  ],
};

/** Forbids release code in `directories` from importing the `layers` above it. */
function restrictImports(directories, layers) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens -> hooks -> api.',
  };
  return {
    files: directories.map((directory) => `frontend/src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...RESTRICTED_RELEASE_IMPORTS,
          patterns: [...RESTRICTED_RELEASE_IMPORTS.patterns, layerPattern],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    '.local/',
    'frontend/src/api/generated/',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    ignores: CONTROL_PAGE_FILES,
    languageOptions: { globals: globals.node },
  },
  { files: CONTROL_PAGE_FILES, languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // React Native ignores the value that an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      ...HERMES_RULES,
      'no-restricted-imports': ['error', RESTRICTED_RELEASE_IMPORTS],
    },
  },
  restrictImports(['components'], ['screens']),
  restrictImports(['hooks'], ['screens']),
  restrictImports(
    ['api', 'connection', 'services', 'stores', 'theme', 'utils'],
    ['screens', 'components', 'hooks', 'navigation'],
  ),
);
