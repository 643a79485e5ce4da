const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = [
  'app',
  'src/shell',
  'src/features',
  'src/shared/ui',
  'src/shared/lib',
  'src/shared/domain',
];

const WHOLE_LIBRARIES = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  '@expo-google-fonts/manrope',
].map((name) => ({
  name,
  message: 'Import each part by its own path, or all of them end up in the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.tsx', 'app', 'src'], from: ['dev', 'test', 'e2e'] },
            { target: LAYERS, from: 'src/device' },
            { target: 'src/device', from: LAYERS.slice(0, 4) },
            ...LAYERS.slice(1).map((target, position) => ({
              target,
              from: LAYERS.slice(0, position + 1),
            })),
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Stand-ins are handed in.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(formatToParts|signDisplay|toSorted)$/]',
          message: 'Hermes may not have this.',
        },
      ],
    },
  },
  {
    files: ['src/shared/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_LIBRARIES, patterns: ['react*', 'expo*', 'zustand*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain has no clock.' },
      ],
    },
  },
]);
