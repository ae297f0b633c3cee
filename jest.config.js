const alias = { '^@/(.*)$': '<rootDir>/$1' };

/** The preset leaves React Compiler out, and the screens must be tested as they ship. */
const compiled = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
  ],
});

/** Node needs only the types taken out. What Expo's preset adds for Hermes is slow to compile and slow to run. */
const FOR_NODE = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

module.exports = {
  // The other checks share the cores.
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{core,db,services,server,tools}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', FOR_NODE] },
      // Looking up a global through Jest's sandbox is slow, and the rules and the figures do it all the time.
      sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'JSON', 'Map', 'Set'],
      moduleNameMapper: alias,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      transform: compiled(platform),
      testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/native/setup.ts'],
      // These presets would take the unit tests' snapshots for obsolete ones, which fails the run.
      modulePathIgnorePatterns: ['__snapshots__'],
      // The router's test library fakes timers for a moment, and a fake immediate cannot be cleared for real.
      fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
      // There is no native networking under Jest, so axios reaches the test server through Node's.
      moduleNameMapper: { ...alias, '^axios$': require.resolve('axios') },
    })),
  ],
};
