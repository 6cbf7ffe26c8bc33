// Far from the test stores' zones, so that any use of the machine's own clock shows.
process.env.TZ = 'America/New_York';

/** The app's tests run once as each kind of phone. */
function phone(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...rest] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/api/', '/project/'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(make-plural|'), ...rest],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{domain,server}/__tests__/*.test.ts',
        '<rootDir>/src/__tests__/{api,project}/*.test.ts',
      ],
      transform: {
        '\\.[jt]s$': ['babel-jest', { caller: { name: 'jest', platform: 'web', isServer: true } }],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
