import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'frontend/{ios,android}']),
  { linterOptions: { noInlineConfig: true } },
  {
    files: ['frontend/**'],
    extends: [expo],
    // TypeScript checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['frontend/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
);
