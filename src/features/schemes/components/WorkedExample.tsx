import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {addDays, type Day} from '@core/dates';
import {quote, settlementBill} from '@core/loans';
import type {Money} from '@core/money';
import {field, type Fields} from '@core/records';
import {usualTerms} from '@core/usualTerms';
import {schemeInWords} from '@/documents/schemeWords';
import {amountInput, wholeInput} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {AmountBox, Breakdown, Card, Pair, Row, RowGroup, Sheet, Text, TextBox} from '@/ui';
import {schemeForm, type SchemeControl} from '../schemeForm';

const typedAmount = amountInput();
const typedDays = wholeInput(field.dayCount);

function workOut(terms: ReturnType<typeof usualTerms>, principal: Money, days: number, startDate: Day) {
  const {state, payout} = quote({...terms, principal, startDate});
  const end = addDays(startDate, days);
  const bill = settlementBill(state, end);
  return {terms, payout, bill, end, interest: payout.advance + bill.interest};
}

/** Stays in sight above the scheme's fields, and opens to show its working. */
export function WorkedExample({control}: {control: SchemeControl}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {settings, today} = useCounter();
  const [open, setOpen] = useState(false);
  const [amountText, setAmountText] = useState('10,000');
  const [daysText, setDaysText] = useState('64');
  const amount = typedAmount.safeParse(amountText);
  const days = typedDays.safeParse(daysText);
  // The example does not wait for the scheme to be named.
  const scheme: Fields<'scheme'> | undefined = schemeForm.safeParse({...useWatch({control}), name: '-'}).data;
  const example =
    scheme &&
    amount.success &&
    days.success &&
    workOut(usualTerms(settings, scheme, amount.data), amount.data, days.data, today);

  return (
    <>
      <RowGroup>
        <Row
          title={t('schemes.example.headline')}
          subtitle={
            example ? t('schemes.example.case', {amount: amount.data, count: days.data}) : t('schemes.example.waiting')
          }
          value={example ? money(example.interest) : undefined}
          valueColor="accent"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet
        open={open}
        title={t('schemes.example.title')}
        onClose={() => setOpen(false)}
        action={{label: t('common.done'), onPress: () => setOpen(false)}}>
        <Pair>
          <AmountBox
            label={t('schemes.example.amount')}
            inWords={false}
            value={amountText}
            onChangeText={setAmountText}
            error={amount.error?.issues[0]?.message}
          />
          <TextBox
            label={t('schemes.example.days')}
            inputMode="numeric"
            selectTextOnFocus
            value={daysText}
            onChangeText={setDaysText}
            error={days.error?.issues[0]?.message}
          />
        </Pair>
        {example && (
          <>
            <Card inset>
              <Breakdown
                lines={[
                  {label: t('schemes.example.interest'), value: money(example.interest)},
                  example.payout.advance > 0 && {
                    label: t('schemes.example.advance'),
                    value: money(example.payout.advance),
                  },
                  example.bill.rounding > 0 && {
                    label: t('schemes.example.rounding'),
                    value: money(example.bill.rounding),
                  },
                  example.payout.fee > 0 && {label: t('pledge.summary.fee'), value: money(example.payout.fee)},
                  {label: t('pledge.summary.handedOver'), value: money(example.payout.handedOver)},
                ]}
                total={{label: t('schemes.example.redeem', {day: example.end}), value: money(example.bill.total)}}
              />
            </Card>
            <Text variant="small" color="muted">
              {schemeInWords(t, example.terms.ratePct, example.terms.scheme).join(' ')}
            </Text>
          </>
        )}
      </Sheet>
    </>
  );
}
