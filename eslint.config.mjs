import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const devImports = { regex: '^(\\.\\.?/)+dev/', message: 'Shipped code must not import dev/.' };
const barrelImports = {
  regex: '^(lucide-react-native|date-fns|chrono-node)$',
  allowTypeImports: true,
  message: 'Import the single module: the package index adds megabytes to the bundle.',
};
const appImports = {
  regex: '^(\\.\\./|react|@reduxjs|expo)',
  message: 'src/markdown/ is pure and imports nothing else from the app.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'build/',
    'test-results/',
    '**/.expo/',
    '**/.build/',
    'ios/',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', 'App.tsx', '{src,modules}/**/*.{ts,tsx}'],
    rules: restrictImports(devImports, barrelImports),
  },
  { files: ['src/markdown/**'], rules: restrictImports(appImports, barrelImports) },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['__tests__/**', 'jest.setup.js'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
  },
  prettier,
);
