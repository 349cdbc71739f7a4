module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: ['/node_modules/(?!(expo|uuid)/)'],
  // A test file first starts a server and migrates its database.
  testTimeout: 120_000,
};
