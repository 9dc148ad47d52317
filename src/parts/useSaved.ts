import {useTranslation} from 'react-i18next';
import type {TextKey} from '@/i18n';
import {useRoutes} from '@/navigation/routes';
import {toast} from '@/ui';

/** How a sheet with no receipt ends: it says what was saved, and closes. */
export function useSaved(message: TextKey) {
  const {t} = useTranslation();
  const routes = useRoutes();
  return () => {
    toast.success(t(message));
    routes.goBack();
  };
}
