import {useTranslation} from 'react-i18next';
import {withoutUserData} from '@core/crashReport';
import {useServices} from '@/lib/useServices';
import {toast} from '@/ui';

/** Reports a tick that failed. Ticks come faster than they save, and `useAction` would drop the second of two. */
export function useNotSaved() {
  const {t} = useTranslation();
  const {crashes} = useServices();
  return (error: unknown) => {
    crashes.record(withoutUserData(error));
    toast.error(t('session.nothingSaved'));
  };
}
