import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {withoutUserData} from '@core/crashReport';
import type {CrashReporter} from '@/services';

export function startCrashReports(): CrashReporter {
  // A build without Firebase's config file has no Firebase app, and a developer wants errors whole.
  if (__DEV__ || getApps().length === 0) {
    return {record: error => console.warn(error)};
  }
  const crashlytics = getCrashlytics();

  // That call made Crashlytics the handler of uncaught errors, and it would send their messages as they are.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => report(withoutUserData(error), fatal));

  return {record: error => recordError(crashlytics, error)};
}
