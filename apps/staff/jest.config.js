const PUBLISHED_AS_ES_MODULES = [
  'sonner-native',
  '@shopify/flash-list',
  '@anycable',
  'nanoevents',
  'uqr',
  'uuid',
  '@exodus/bytes',
  'victory-native',
  '@shopify/react-native-skia',
  'd3-',
  'internmap',
];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [libraries, ...others] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)', '!**/*.node.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js', '<rootDir>/src/testing/native-modules.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      libraries.replace('(?!(', `(?!(${PUBLISHED_AS_ES_MODULES.join('|')}|`),
      ...others,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
