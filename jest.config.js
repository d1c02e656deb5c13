const { availableParallelism } = require('node:os');

// Packages that ship untranspiled or as ES modules.
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@?firebase',
  'unpdf',
  'stemmer',
  '@exodus/bytes',
  'htmlparser2|entities|dom-serializer|domelementtype|domhandler|domutils',
];

module.exports = {
  // The default uses one worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold cache, a file's first test also waits for Babel to transform the whole app.
  testTimeout: 600_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^~/(.*)$': '<rootDir>/$1',
      // Exported for `import` only, and Jest resolves for `require`.
      '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs',
    },
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUp.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
  })),
};
