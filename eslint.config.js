const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}'];
const SHIPPED = ['index.tsx', 'app/**', 'src/**', 'contract/**', 'server/**'];

const forbidImports = (folders) => [
  'error',
  {
    patterns: [
      { regex: `(^@winnow/|\\./)(${folders})(/|$)`, message: 'What ships must work without this folder.' },
    ],
  },
];

const SIDED_STYLE = {
  selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
  message: 'Use start and end, which mirror in Arabic.',
};
const COLOUR = {
  selector: 'Literal[value=/^(#([0-9a-fA-F]{3}|[0-9a-fA-F]{6,8})$|rgba?\\()/]',
  message: 'Colours live in src/theme.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'out', '**/.expo', '**/expo-env.d.ts', '{,dev/}{android,ios}']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and faster.
      'no-undef': 'off',
      'no-unused-vars': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: SHIPPED, rules: { 'no-restricted-imports': forbidImports('dev') } },
  { files: SHIPPED, ignores: TESTS, rules: { 'no-restricted-imports': forbidImports('dev|test') } },
  {
    files: ['app/**', 'src/**'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', SIDED_STYLE, COLOUR] },
  },
]);
