import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {parseAmount} from '@core/money';
import {field, LIMITS} from '@core/records';
import {amountInput} from '@/lib/inputs';
import type {ScreenProps} from '@/navigation/routes';
import {DrawerWarning} from '@/parts/cash';
import {namedOptions} from '@/parts/shopChoices';
import {useAction, useCounter} from '@/session/hooks';
import {FormAmount, FormPicker, FormText, SheetPage, toast} from '@/ui';
import {sendCash} from '../actions';

const sendingForm = z.object({
  toBranchId: field.requiredText(),
  amount: amountInput(),
  note: field.text(LIMITS.paragraph),
});

export function SendCashSheet({navigation}: ScreenProps<'SendCash'>) {
  const {t} = useTranslation();
  const {branch, branches, today} = useCounter();
  const others = namedOptions(branches.filter(({id}) => id !== branch.id));
  const form = useForm({
    resolver: zodResolver(sendingForm),
    defaultValues: {toBranchId: others[0] && others.length === 1 ? others[0].value : '', amount: '', note: ''},
  });
  const {control, formState} = form;
  const send = useAction(sendCash, {
    form,
    onDone(_, sent) {
      toast.success(t('cash.send.done', {amount: sent.amount}));
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit(values => send.run(values));
  const amount = parseAmount(useWatch({control, name: 'amount'})).value ?? 0;
  const label = amount > 0 ? t('cash.send.amount', {amount}) : t('cash.send.title');
  return (
    <SheetPage
      title={t('cash.send.title')}
      subtitle={t('cash.send.hint')}
      holdOpen={formState.isDirty}
      action={{label, busy: send.busy, onPress: submit}}>
      <FormPicker control={control} name="toBranchId" label={t('cash.send.to')} options={others} />
      <FormAmount control={control} name="amount" large autoFocus label={t('ledger.entry.amount')} />
      {!send.busy && <DrawerWarning day={today} leaving={amount} />}
      <FormText
        control={control}
        name="note"
        optional
        label={t('cash.send.note')}
        hint={t('cash.send.noteHint')}
        onSubmitEditing={() => submit()}
      />
    </SheetPage>
  );
}
