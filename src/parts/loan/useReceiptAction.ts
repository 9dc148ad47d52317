import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import type {Shift} from '@/session';
import {useAction, type ActionForm} from '@/session/hooks';
import {toast} from '@/ui';
import {useReceiptAhead} from '../paper/useReceiptAhead';

/** Runs a form's action, and puts its receipt in the form's place. */
export function useReceiptAction<Input>(
  action: (shift: Shift, actionId: string, input: Input) => Promise<string>,
  form: ActionForm,
) {
  const {t} = useTranslation();
  const routes = useRoutes();
  return useAction(useReceiptAhead(action), {
    form,
    onDone(actionId) {
      routes.replace('Receipt', {actionId});
      toast.success(t('common.saved'));
    },
  });
}
