// Packages that are published as ES modules or with Flow, JSX or TypeScript left in.
const NEED_BABEL = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

export default {
  // With a cold cache, the first render of the whole app waits for Babel.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    // A test named x.ios.test.js or x.android.test.js runs on that platform alone.
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.js$`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`],
  })),
};
