const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Prefixes of the packages that publish ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@ark',
  '@expo',
  '@hookform',
  '@legendapp',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'arkregex',
  'arktype',
  'expo',
  'immer',
  'ky',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // React Native loads its modules lazily, so with a cold cache the first test also runs Babel.
  testTimeout: 120_000,
};
