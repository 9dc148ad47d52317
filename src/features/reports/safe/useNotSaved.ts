import {useTranslation} from 'react-i18next';
import {useCrashReport} from '@/lib/useCrashReport';
import {toast} from '@/ui';

/** Reports a tick that failed. Ticks come faster than they save, and `useAction` would drop the second of two. */
export function useNotSaved() {
  const {t} = useTranslation();
  const report = useCrashReport();
  return (error: unknown) => {
    report(error);
    toast.error(t('session.nothingSaved'));
  };
}
