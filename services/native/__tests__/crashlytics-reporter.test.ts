import Constants from 'expo-constants';

import { startCrashReporter } from '@/services/native/crashlytics-reporter';

const mockUploadError = jest.fn();
const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };
// Like the SDK, installs a global handler that uploads whatever it receives.
const mockGetCrashlytics = jest.fn(() => {
  ErrorUtils.setGlobalHandler(mockUploadError);
  return mockCrashlytics;
});

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => mockGetCrashlytics(),
  recordError: (_crashlytics: unknown, error: Error) => mockUploadError(error),
}));

const HERMES_FRAME = '    at searchCatalog (address at index.android.bundle:1:48213)';
const originalHandler = ErrorUtils.getGlobalHandler();

function createHermesError(message: string) {
  const error = new TypeError(message, { cause: message });
  error.stack = `TypeError: ${message}\n${HERMES_FRAME}`;
  return error;
}

function serializeUpload() {
  const [error] = mockUploadError.mock.lastCall;
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig!.extra = { hasFirebase: true };
  mockCrashlytics.isCrashlyticsCollectionEnabled = true;
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

it('does not start the SDK in a build without the Firebase files', () => {
  Constants.expoConfig!.extra = { hasFirebase: false };

  startCrashReporter().recordError(new Error('Render failed'));

  expect(mockGetCrashlytics).not.toHaveBeenCalled();
  expect(mockUploadError).not.toHaveBeenCalled();
});

it('uploads the type and frames of an uncaught error', () => {
  startCrashReporter();

  ErrorUtils.getGlobalHandler()(createHermesError('No member 20231234'), true);

  const [error, isFatal] = mockUploadError.mock.lastCall;
  expect([error.message, error.stack, isFatal]).toEqual([
    'TypeError',
    `TypeError\n${HERMES_FRAME}`,
    true,
  ]);
});

it.each([
  ['a message', createHermesError('No member 20231234')],
  ['a message that resembles a frame', createHermesError('Bad query:\n    at 20231234')],
  ['a thrown string', 'No member 20231234'],
  ['a thrown object', { libraryId: '20231234' }],
])('removes member data from %s', (_description, thrownValue) => {
  startCrashReporter();

  ErrorUtils.getGlobalHandler()(thrownValue, true);

  expect(serializeUpload()).not.toContain('20231234');
});

it('removes member data from an error boundary report', () => {
  startCrashReporter().recordError(createHermesError('No member 20231234'));

  expect(serializeUpload()).not.toContain('20231234');
});

it('keeps messages in a debug build, where collection is off', () => {
  mockCrashlytics.isCrashlyticsCollectionEnabled = false;

  startCrashReporter();

  expect(ErrorUtils.getGlobalHandler()).toBe(mockUploadError);
});
