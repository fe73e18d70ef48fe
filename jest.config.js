const SHIPPED_AS_MODULES = [
  '(jest-)?react-native[\\w-]*',
  '@react-native[\\w-]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_MODULES.join('|')})/)`,
  ],
  testTimeout: 120_000,
};
