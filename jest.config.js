const PURE_MODULE_ROOTS = ['cube', 'content', 'domain', 'store'].map(
  (directory) => `<rootDir>/src/${directory}/`,
);

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/__tests__/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', ...PURE_MODULE_ROOTS],
  transform: {
    // The preset's own transform, plus the React Compiler that app.json enables.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
    '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
});

module.exports = {
  // The first render transforms React Native's lazily required modules when the cache is cold.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: PURE_MODULE_ROOTS.map((root) => `${root}**/__tests__/*.test.js`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
