import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {billFor, renewedDueDate} from '@core/loans';
import {rateInput} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {
  CASH_TENDER,
  loanCaption,
  LoanWarnings,
  TenderIfOwed,
  tenderInputs,
  tenderOf,
  useReceiptAction,
  WithLoan,
  type LoanView,
} from '@/parts/loan';
import {Breakdown, Card, FigureTiles, FormChoice, FormDecimal, Page} from '@/ui';
import {INTEREST_CHOICES, renewLoan} from '../actions';

const renewalForm = z.object({...tenderInputs, interest: z.enum(INTEREST_CHOICES), ratePct: rateInput()});

function RenewalForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {state, day, summary} = loan;
  const [changingRate, setChangingRate] = useState(false);
  const form = useForm({
    resolver: zodResolver(renewalForm),
    defaultValues: {...CASH_TENDER, interest: 'pay' as const, ratePct: String(state.agreedRatePct)},
  });
  const {control} = form;
  const interest = useWatch({control, name: 'interest'});
  const bill = billFor(state, day);
  const dueDate = renewedDueDate(state, day);
  const save = useReceiptAction(renewLoan, form);
  const submit = form.handleSubmit(values =>
    save.run({
      loanId: summary.id,
      interest,
      ratePct: changingRate ? values.ratePct : undefined,
      agreed: bill.total,
      agreedDueDate: dueDate,
      ...tenderOf(values),
    }),
  );

  const toCollect = interest === 'pay' ? bill.total : 0;
  const label =
    toCollect > 0 ? t('loans.renew.submit', {amount: toCollect}) : t('loans.renew.submitUnpaid', {day: dueDate});
  return (
    <Page
      title={t('loans.action.renew')}
      subtitle={loanCaption(loan)}
      menu={[
        !changingRate && {
          label: t('loans.renew.changeRate'),
          icon: 'percent-outline',
          onPress: () => setChangingRate(true),
        },
      ]}
      action={{label, busy: save.busy, onPress: submit}}>
      <LoanWarnings loan={loan} />
      <FigureTiles
        figures={[
          {label: t('loans.dueDate'), value: format.day(state.dueDate)},
          {label: t('loans.renew.newDueDate'), value: format.day(dueDate), color: 'accent'},
        ]}
      />
      <Card>
        <Breakdown
          lines={[
            {label: t('loans.principal'), value: format.money(state.principal)},
            !changingRate && {
              label: t('loans.terms.rate'),
              value: t('loans.terms.perMonth', {rate: state.agreedRatePct}),
            },
            {label: t('loans.interestDue'), value: format.money(bill.interest)},
            interest !== 'owe' &&
              bill.rounding > 0 && {label: t('loans.roundedOff'), value: format.money(-bill.rounding)},
            interest === 'lend' && {
              label: t('loans.payment.principalAfter'),
              value: format.money(state.principal + bill.total),
            },
          ]}
          total={{label: t('loans.renew.toCollect'), value: format.money(toCollect)}}
        />
      </Card>
      {bill.interest > 0 && (
        <FormChoice
          control={control}
          name="interest"
          label={t('loans.renew.interest')}
          options={INTEREST_CHOICES.map(value => ({value, label: t(`loans.renew.choice.${value}`)}))}
        />
      )}
      <TenderIfOwed form={form} total={toCollect} />
      {changingRate && <FormDecimal control={control} name="ratePct" suffix="%" label={t('loans.renew.rate')} />}
    </Page>
  );
}

export function RenewScreen({route}: ScreenProps<'Renew'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('loans.action.renew')} Frame={Page} mustBe={['open', 'owing']}>
      {loan => <RenewalForm loan={loan} />}
    </WithLoan>
  );
}
