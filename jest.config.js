const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{core,db,services,server,tools}/**/*.test.ts'],
      moduleNameMapper,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
      moduleNameMapper,
    })),
  ],
};
