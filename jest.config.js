const UNTRANSPILED_PACKAGES = [
  '@exodus',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@tamagui',
  'expo',
  'lucide-react-native',
  'pretendard',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform,
    supportsReactCompiler: true,
  };
  const babel = ['babel-jest', { caller }];
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{test/flows,services}/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(services|test/flows)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
