import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const SOURCE = ['{app,src,functions,scripts,dev}/**/*.{ts,tsx}', 'index.ts', 'app.config.ts'];
const PURE = ['src/domain', 'src/types', 'src/utils'];

/** What each folder may import, beside itself and libraries. */
const LAYERS = {
  app: ['src/components', 'src/hooks', 'src/styles', 'src/types'],
  'src/components': ['src/hooks', 'src/styles', 'assets', ...PURE],
  'src/hooks': ['src/sync', 'src/store', 'src/services', 'src/styles', ...PURE],
  'src/sync': ['src/store', 'src/services', ...PURE],
  'src/store': PURE,
  'src/styles': PURE,
  'src/services': ['src/config', 'assets', ...PURE],
  'src/domain': ['src/types', 'src/utils'],
  'src/types': ['src/utils'],
  'src/utils': [],
  functions: ['src/config', ...PURE],
  'index.ts': ['src'],
  scripts: ['src/config'],
  dev: ['src', 'functions', 'scripts', 'assets', 'app.json', 'babel.config.js'],
};

// These need an icon font, are too small for a thumb, or take no keyboard focus on the web.
const PAPER_PARTS_WE_REPLACE = [
  ...['Appbar', 'Button', 'Checkbox', 'Chip', 'Dialog', 'IconButton', 'List', 'Menu', 'Modal'],
  ...['RadioButton', 'Searchbar', 'SegmentedButtons', 'TextInput', 'TouchableRipple'],
];

const NOT_IN_HERMES = 'Hermes, which runs the phone app, lacks this.';

const DEEP_RELATIVE_IMPORT = {
  regex: '^(\\.\\./){3}',
  message: 'Use @/ for a path in src, or ~/ for a path from the project root.',
};

const RECORD_ACCESS = {
  regex: '/(domain/records/(changes|collections|deletions)|hooks/useRecords)$',
  message: 'Read and write through the hooks of the resource, such as useApplication.',
};

// The options of a later block replace those of an earlier one, so each repeats the common pattern.
const restrictImports = ({ paths = [], patterns = [] } = {}) => ({
  'no-restricted-imports': ['error', { paths, patterns: [DEEP_RELATIVE_IMPORT, ...patterns] }],
});

export default defineConfig(
  globalIgnores(['dist', 'functions/lib', '**/.local', '**/.expo']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: restrictImports(),
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeChecked, importPlugin.flatConfigs.typescript],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    // React Native ships Flow syntax, which the import plugin cannot parse.
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(LAYERS).map(([target, allowed]) => ({
            target,
            from: '.',
            except: [target, 'node_modules', ...allowed],
          })),
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator', 'Buffer'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name="toSorted"]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          'Literal[regex.flags=/v/]',
          // Methods of iterators, such as map.values().filter().
          'MemberExpression[property.name!="next"][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
        ].map((selector) => ({ selector, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: ['src/components/controls/Button.tsx', 'src/components/forms/Input.tsx'],
    rules: restrictImports({
      paths: [
        {
          name: 'react-native-paper',
          importNames: PAPER_PARTS_WE_REPLACE,
          message: 'Use its counterpart in components/controls, forms or overlays.',
        },
        { name: 'react-native', importNames: ['Alert'], message: 'Use confirm or notify.' },
      ],
      patterns: [RECORD_ACCESS],
    }),
  },
  { files: ['src/services/**'], rules: restrictImports({ paths: ['react', 'zustand'] }) },
  {
    files: PURE.map((folder) => `${folder}/**`),
    ignores: ['**/*.d.ts'],
    rules: restrictImports({ patterns: [{ regex: '^@?(react|expo|firebase|zustand|node:)' }] }),
  },
);
