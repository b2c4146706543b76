const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'app/test/**'];

// Each directory of app/src, with the others that it may import.
const SHARED_LAYERS = ['theme', 'i18n', 'utils'];
const LAYER_DEPENDENCIES = {
  providers: ['screens', 'components', 'hooks', 'services', 'store', ...SHARED_LAYERS],
  navigation: ['screens', 'components', 'hooks', 'services', 'store', ...SHARED_LAYERS],
  screens: ['components', 'hooks', 'services', 'store', ...SHARED_LAYERS],
  hooks: ['services', 'store', ...SHARED_LAYERS],
  services: ['store', ...SHARED_LAYERS],
  store: ['services', ...SHARED_LAYERS],
  components: SHARED_LAYERS,
  utils: ['i18n'],
  i18n: [],
  theme: [],
};
const LAYERS = Object.keys(LAYER_DEPENDENCIES);

function restrictStrings(pattern, message, scope = '') {
  return [
    { selector: `${scope} Literal[value=${pattern}]`.trim(), message },
    { selector: `${scope} TemplateElement[value.raw=${pattern}]`.trim(), message },
  ];
}

const CLASS_NAME_SCOPE = 'JSXAttribute[name.name=/[cC]lassName$/]';
const CLASS_RESTRICTIONS = [
  ...restrictStrings(
    /\b(rtl|ltr):[a-z-]|\btext-(start|end)\b|\bspace-x-/,
    'This class has no effect, or always applies, on a phone. Use gap-, or the align prop of Text.',
  ),
  ...restrictStrings(
    /(^|\s)-?(m[lr]|p[lr]|left|right|rounded-[lr]|border-[lr])(-|\s|$)/,
    'Use the logical class (ms-, pe-, start-, rounded-s-) so that the layout mirrors in Arabic.',
    CLASS_NAME_SCOPE,
  ),
  ...restrictStrings(
    /(^|\s)-?((active|hover|focus):|(group|shadow|ring|transition|animate|scale|rotate|translate)\b)/,
    'NativeWind remounts a component that gains this class. Use Touchable or the style prop.',
    CLASS_NAME_SCOPE,
  ),
];
const COLOR_RESTRICTIONS = restrictStrings(
  /#[0-9a-fA-F]{6}\b|^#[0-9a-fA-F]{3}$|\brgba?\(\s*\d/,
  'Colours are defined in app/src/theme.',
);

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.cache/', 'test-results/', '**/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript makes these checks, without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['app/index.ts', 'app/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/root-path': __dirname,
      'boundaries/elements': LAYERS.map((type) => ({ type, pattern: `app/src/${type}` })),
    },
    rules: {
      'boundaries/element-types': [
        'error',
        {
          default: 'disallow',
          rules: [
            ...LAYERS.map((from) => ({ from, allow: [from, ...LAYER_DEPENDENCIES[from]] })),
            {
              from: ['screens', 'hooks', 'services'],
              allow: ['navigation', 'components'],
              importKind: 'type',
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...CLASS_RESTRICTIONS, ...COLOR_RESTRICTIONS],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: "The barrel bundles every icon. Import 'lucide-react-native/icons/<name>'.",
            },
            {
              name: 'react-native',
              importNames: ['Alert', 'TouchableOpacity'],
              message: 'Use useConfirm or Touchable from app/src/components.',
            },
          ],
          patterns: [
            {
              regex: '^\\..*/(dev|test|e2e)(/|$)',
              message: 'Production code imports no development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['app/src/theme/**'],
    rules: { 'no-restricted-syntax': 'off' },
  },
]);
