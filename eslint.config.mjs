import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SERVICE_LAYERS = ['api', 'auth', 'offline'];
const UPPER_LAYERS = ['App', 'screens', 'features', 'navigation'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  navigation: ['App'],
  screens: ['App'],
  features: ['App', 'screens'],
  ...Object.fromEntries(SERVICE_LAYERS.map((layer) => [layer, [...UPPER_LAYERS, 'components']])),
  components: [...UPPER_LAYERS, ...SERVICE_LAYERS],
  platform: [...UPPER_LAYERS, ...SERVICE_LAYERS, 'components'],
  theme: [...UPPER_LAYERS, ...SERVICE_LAYERS, 'components', 'platform'],
  lib: [...UPPER_LAYERS, ...SERVICE_LAYERS, 'components', 'platform', 'theme'],
};

const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

function createImportRules(forbiddenLayers) {
  const paths = ['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the index adds 2.3 MB to the bundle.',
  }));
  paths.push({
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import date-fns/<function>: Metro bundles everything that the index exports.',
  });
  const patterns = [
    { regex: String.raw`^(\.\./)+(dev|test|scripts|server)/`, message: 'src/ is self-contained.' },
    ...forbiddenLayers.map((layer) => ({
      regex: String.raw`^(@/|(\.\./)+)${layer}(/|$)`,
      caseSensitive: true,
      allowTypeImports: true,
      message: `This layer must not depend on src/${layer}.`,
    })),
  ];
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] };
}

export default defineConfig(
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    'vendor/',
    'build/',
    'coverage/',
    '**/dist/',
    'playwright-report/',
    'test-results/',
    'src/api/generated/',
  ]),
  js.configs.recommended,
  {
    files: ['index.js'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { process: 'readonly' },
    },
    rules: { 'no-restricted-imports': ['error', { patterns: ['./dev/*', './test/*'] }] },
  },
  {
    files: ['*.config.js', 'scripts/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['playwright.config.ts'],
    languageOptions: {
      parserOptions: { projectService: false, project: 'test/e2e/tsconfig.json' },
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...createImportRules([]),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from an entry point in dev/.' },
      ],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: createImportRules(forbiddenLayers),
  })),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Colour literals belong in src/theme/.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    // Jest assertions take methods by reference, and its asymmetric matchers are typed as any.
    rules: {
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
