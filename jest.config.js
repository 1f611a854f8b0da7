// Packages that publish untranspiled code, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@gluestack-ui',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
];

// South African time, which the screens show.
process.env.TZ = 'Africa/Johannesburg';

function createProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const babelTransform = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|test)/(.*)$': '<rootDir>/$1/$2',
    },
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Only the driver's screens depend on the preset's platform, so only they run under both.
module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/screens/!(console-*).test.tsx']),
  ],
};
