import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import from dev/, test/ or bench/.',
};

function restrictLayerImports(files, group) {
  const message = 'Dependencies run one way: controller, service, repository.';
  const patterns = [DEVELOPMENT_IMPORTS, { group, message, allowTypeImports: true }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // Nest declares its option bags as classes.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  restrictLayerImports(
    ['src/**/*.controller.ts'],
    ['**/*.repository.js', '**/database/**', 'drizzle-orm'],
  ),
  restrictLayerImports(
    ['src/**/*.service.ts'],
    ['**/*.controller.js', '**/tables/*', 'drizzle-orm'],
  ),
  restrictLayerImports(['src/**/*.repository.ts'], ['**/*.controller.js', '**/*.service.js']),
  {
    // HTTP response bodies are untyped in tests.
    files: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
