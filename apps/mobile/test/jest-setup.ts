import 'react-native-gesture-handler/jestSetup';

/** Differs from the server time of `renderApp`, so that a test notices a use of the device clock. */
const DEVICE_TIME = new Date('2027-01-09T03:00:00Z');

// Each of these libraries publishes the mock of its native module.
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  jest.requireActual<object>('react-native-reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// With fake timers, `waitFor` and `findBy` queries cannot time out because the machine is slow.
beforeEach(() => {
  jest.useFakeTimers({ now: DEVICE_TIME });
});
