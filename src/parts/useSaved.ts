import {useTranslation} from 'react-i18next';
import type {TextKey} from '@/i18n';
import {useRoutes} from '@/navigation/routes';
import {toast} from '@/ui';

/** How a form with no receipt ends: it drops any draft, says what was saved, and closes. */
export function useSaved(message: TextKey, draft?: {forget(): void}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  return () => {
    draft?.forget();
    toast.success(t(message));
    routes.goBack();
  };
}
