const {readdirSync} = require('node:fs');
const {join} = require('node:path');

const features = readdirSync(join(__dirname, 'src/features'));
const tooling = ['./dev', './test', './bench', './scripts'];
const shared = ['ui', 'parts', 'lib', 'i18n', 'session', 'sync', 'documents'].map(folder => `./src/${folder}`);
const drawing = ['./src/ui', './src/theme', './src/navigation'];

// Each zone reads: files in `target` may not import from `from`.
const zones = [
  {target: ['./core', './src', './device', './server', './App.tsx', './index.js'], from: tooling},
  {target: './dev', from: ['./test', './bench']},
  {target: './core', from: ['./src', './device', './server']},
  {target: './server', from: ['./src', './device']},
  {target: './src', from: ['./device', './server']},
  {target: './device', from: './src', except: ['./services.ts']},
  {target: './src/theme', from: './src', except: ['./theme']},
  {target: './src/store', from: './src', except: ['./store', './services.ts']},
  {target: './src/sync', from: [...drawing, './src/session', './src/documents']},
  {target: './src/ui', from: ['./src/store', './src/sync', './src/session', './src/documents', './src/parts']},
  {target: shared, from: './src/features'},
  {target: [...shared, './src/features'], from: './src/navigation', except: ['./routes.ts']},
  ...features.map(name => ({target: `./src/features/${name}`, from: './src/features', except: [`./${name}`]})),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  env: {es2022: true},
  settings: {
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones}],
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser', rules: {'no-undef': 'off', 'no-unused-vars': 'off'}},
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Take colours from the theme, so that dark mode keeps working.',
          },
        ],
      },
    },
    {
      files: ['core/**', 'src/store/**', 'src/sync/**', 'src/features/*/actions.ts', 'src/features/*/actions/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [{group: ['react', 'react-native*', '@/ui', '@/ui/*'], message: 'This code also runs in Node.'}]},
        ],
      },
    },
  ],
};
