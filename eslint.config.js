const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING = ['@/dev/*', '@/test/*', '@/bench/*', '@/scripts/*'];
const USER_INTERFACE = ['@/app/*', '@/components/*'];
const ADAPTERS = ['@/services/adapters/*'];
const FRAMEWORKS = ['react', 'react-native*', '@react-native*', 'expo', 'expo-*', '@expo/*'];

function restrictImports(files, group) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: [...group, ...TOOLING], message: 'See the layers in docs/architecture.md.' },
            { group: ['../*'], message: 'Import from another directory through "@/".' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'dev/dist', 'ios', 'android', '**/.expo'] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Node and Chromium provide these APIs, so no test would notice that Hermes may not.
    files: ['{app,components,constants,domain,services,stores}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
        })),
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { property: 'toSorted' },
        { property: 'localeCompare', message: 'Use the shared collator in domain/ordering.ts.' },
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [...FRAMEWORKS, ...USER_INTERFACE, '@/constants/*', '@/services/*', '@/stores/*'],
  ),
  restrictImports(['constants/**'], [...USER_INTERFACE, '@/services/*', '@/stores/*']),
  restrictImports(['stores/**'], [...FRAMEWORKS, ...USER_INTERFACE, ...ADAPTERS]),
  restrictImports(['services/**'], [...USER_INTERFACE, ...ADAPTERS]),
  restrictImports(['components/**'], ['@/app/*', '@/services/*', '@/stores/*']),
  restrictImports(['app/**'], ADAPTERS),
  restrictImports(['index.ts'], []),
]);
