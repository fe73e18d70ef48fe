const PRODUCT = ['./src', './contract', './server', './console', './index.js'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist', '.cache', 'android', 'ios'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
    jest: { version: 29 },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: PRODUCT, from: ['./dev', './test', './bench'] },
          { target: ['./src', './console', './contract'], from: './server' },
          { target: ['./server', './contract'], from: './src' },
          { target: ['./src', './server', './contract'], from: './console' },
          {
            target: ['./src/screens', './src/components'],
            from: ['./src/services', './src/api'],
          },
          {
            target: ['./src/api', './src/services', './src/store'],
            from: './src/hooks',
          },
          {
            target: [
              './src/api',
              './src/services',
              './src/store',
              './src/hooks',
            ],
            from: ['./src/screens', './src/components'],
          },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'console/**/*.{ts,tsx}'],
      rules: {
        'react-native/no-color-literals': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: '@galet/contract/api',
                allowTypeImports: true,
                message: 'Values would bring zod into the app.',
              },
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'Import icons one by one: the root adds 1.6 MB.',
              },
            ],
          },
        ],
      },
    },
  ],
};
