const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  'standard-navigation',
  'uuid',
];

// A zone ahead of UTC, in which a date derived through UTC is wrong before 05:30.
process.env.TZ = 'Asia/Kolkata';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)', `**/__tests__/**/*.test.${platform}.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first test of a run also compiles every route.
  testTimeout: 120_000,
};
