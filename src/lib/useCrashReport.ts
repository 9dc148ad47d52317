import {useCallback} from 'react';
import {withoutUserData} from '@core/crashReport';
import {useServices} from './useServices';

/** Reports an error that nobody expected, stripped of anything that could name a customer. */
export function useCrashReport() {
  const {crashes} = useServices();
  return useCallback((error: unknown) => crashes.record(withoutUserData(error)), [crashes]);
}
