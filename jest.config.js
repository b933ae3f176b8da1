const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/e2e/phone'],
  testMatch: ['**/*.test.tsx'],
  runtime: '<rootDir>/e2e/phone/support/runtime.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/e2e/phone/support/setup.ts', '<rootDir>/e2e/phone/support/system.ts'],
  moduleNameMapper: {
    // Jest has no XMLHttpRequest that reaches a server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '\\.css$': '<rootDir>/e2e/phone/support/styles.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|nanoid|p-limit|yocto-queue))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: '<rootDir>/e2e/phone/support/compileStyles.js',
  testTimeout: 180_000,
};
