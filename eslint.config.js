import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests)/',
  message: 'Production code must not import from dev/ or tests/.',
};

const FIREBASE_IMPORTS = {
  regex: '^(firebase|@firebase|@react-native-firebase)(/|$)',
  message: 'Import Firebase only in src/services.',
};

const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  message: 'Import the single module; Metro bundles every export of a barrel file.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
  message: 'Use a color from src/constants/theme.js.',
};

const FONT_LITERAL = {
  selector: 'Property[key.name=/^(fontSize|fontFamily)$/] > Literal',
  message: 'Use a text style from src/constants/theme.js.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.emulators', 'playwright-report', 'test-results']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The resolver does not read package `exports`; Node, Jest and Metro report a bad import.
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/__tests__/**', 'tests/**'], languageOptions: { globals: globals.jest } },
  // Outside the app, a function named `use…` is a test fixture, not a React hook.
  { files: ['tests/{integration,http,stress}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['index.js', 'functions/**'], rules: restrictImports(DEV_IMPORTS) },
  { files: ['functions/domain/**'], rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS) },
  { files: ['src/**'], rules: restrictImports(DEV_IMPORTS, FIREBASE_IMPORTS, BARREL_IMPORTS) },
  { files: ['src/services/**'], rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS) },
  { files: ['**/__tests__/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/**'],
    ignores: ['src/constants/theme.js', '**/__tests__/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, FONT_LITERAL] },
  },
]);
