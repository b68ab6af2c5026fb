/** Prefixes of the packages that need Expo's Babel preset, which also compiles the app's code. */
const BABEL_PACKAGES = ['@expo', '@react-native', 'expo', 'react-native/'].join('|');

/** Prefixes of the other packages that publish ES modules. SWC compiles them many times faster. */
const SWC_PACKAGES = [
  '@ark',
  '@hookform',
  '@react-navigation',
  '@sentry',
  'arkregex',
  'arktype',
  'immer',
  'ky',
  'lucide-react-native',
  'react-native-',
  'react-redux',
  'standard-navigation',
].join('|');
const SWC_OPTIONS = { jsc: { transform: { react: { runtime: 'automatic' } } } };

/** The tests of code that branches on the platform. All other tests run only for Android. */
const IOS_TESTS = [
  '<rootDir>/src/adapters/**/*.test.{ts,tsx}',
  '<rootDir>/src/features/driver/offer/offer-overlay.test.tsx',
  '<rootDir>/src/ui/*.test.tsx',
];

function createProject(platform) {
  const babelOptions = {
    // The profile of the release build. The default for Jest is for older engines, and slower.
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
    caller: { bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    transform: {
      [`/node_modules/(${SWC_PACKAGES}).*\\.(m?js|tsx?)$`]: ['@swc/jest', SWC_OPTIONS],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${BABEL_PACKAGES}|${SWC_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('android'), { ...createProject('ios'), testMatch: IOS_TESTS }],
  // The default leaves one core idle, which on two cores is half of the machine.
  maxWorkers: '100%',
  // React Native loads its modules lazily, so with a cold cache the first test also runs Babel.
  testTimeout: 120_000,
};
