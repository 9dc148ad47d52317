import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {recordRules} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction} from '@/session/hooks';
import {FormChoice, FormText, SheetPage, Text} from '@/ui';
import {placeHold} from '../actions';

const holdForm = recordRules.hold.schema.pick({authority: true, reference: true, note: true});

export function HoldSheet({route}: ScreenProps<'Hold'>) {
  const {t} = useTranslation();
  const {loanId} = route.params;
  const form = useForm({
    resolver: zodResolver(holdForm),
    defaultValues: {authority: 'police', reference: '', note: ''},
  });
  const {control} = form;
  const {isDirty} = form.formState;
  const save = useAction(placeHold, {form, onDone: useSaved('events.hold.done')});
  const submit = form.handleSubmit(values => save.run({loanId, ...values}));
  const authorities = holdForm.shape.authority.options.map(value => ({value, label: t(`events.hold.${value}`)}));
  const title = t('events.hold.title');
  return (
    <WithLoan loanId={loanId} title={title} Frame={SheetPage} mustBe={['inShop']}>
      {loan => (
        <SheetPage
          title={title}
          subtitle={loanCaption(loan)}
          holdOpen={isDirty}
          action={{label: t('events.hold.submit'), busy: save.busy, onPress: submit}}>
          <Text color="muted">{t('events.hold.hint')}</Text>
          <FormChoice control={control} name="authority" label={t('events.hold.authority')} options={authorities} />
          <FormText control={control} name="reference" label={t('events.hold.reference')} />
          <FormText
            control={control}
            name="note"
            optional
            label={t('loans.payment.note')}
            onSubmitEditing={() => submit()}
          />
        </SheetPage>
      )}
    </WithLoan>
  );
}
