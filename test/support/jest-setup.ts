// The UI libraries' own mocks for their native parts. Our code gets fakes through createServices.

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T12:00:00Z'),
    // Node reads a Request or Response body through these.
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});
