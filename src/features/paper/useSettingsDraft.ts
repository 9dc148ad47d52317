import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import {useKeptForm} from '@/parts/useKeptForm';
import {toast} from '@/ui';

/** Keeps what is typed on a settings page until `finish` closes it. */
export function useSettingsDraft<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
  name: string,
) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const draft = useKeptForm(form, name);

  function finish() {
    draft.forget();
    toast.success(t('common.saved'));
    routes.goBack();
  }
  return {draft, finish};
}
