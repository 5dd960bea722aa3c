import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Reports carry the stack and device model only: no user id and no custom keys are set. */
export function createCrashReporter() {
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
