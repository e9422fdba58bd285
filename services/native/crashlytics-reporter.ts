import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '@/services/crash-reporter';

import { scrubError } from './scrub-error';

const disabledReporter: CrashReporter = { recordError: () => undefined };

/** Starts reporting uncaught errors, if the app was built with the Firebase files. */
export function startCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return disabledReporter;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import throws when Firebase is not linked
  const sdk: typeof CrashlyticsSdk = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  // Collection is off in debug builds, whose error screen needs the message.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return disabledReporter;

  // getCrashlytics installed a global handler that uploads messages unchanged.
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(scrubError(error), isFatal));

  return { recordError: (error) => sdk.recordError(crashlytics, scrubError(error)) };
}
