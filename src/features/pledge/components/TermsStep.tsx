import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {splitOver} from '@core/loans';
import {mostToLend} from '@core/valuation';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {
  Breakdown,
  Card,
  DayBox,
  FormAmount,
  FormChoice,
  FormDay,
  FormSwitch,
  FormText,
  Page,
  Pair,
  RowGroup,
  type PageProps,
} from '@/ui';
import {amountIn} from '../form/fillIn';
import {useFollowing, type LoanEntry} from '../form/useLoanEntry';
import {QuoteCard} from './QuoteCard';
import {RateAndTerm, SchemeChoice} from './TermFields';
import {OldNoWarning, PayoutWarnings} from './warnings';

export type Afterwards = 'receipt' | 'release' | 'another';

const SPLITS = ['value', 'equal'] as const;
const PAYOUTS = ['cash', 'bank'] as const;
const DOUBLE_TAP_MS = 500;

/** The save button appears where Next was. On terms that are already filled in, a double tap must not lend. */
function useJustArrived(filledIn: boolean) {
  const [justArrived, setJustArrived] = useState(filledIn);
  useEffect(() => {
    const timer = setTimeout(() => setJustArrived(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justArrived;
}

function Dates({entry}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {control, shown, offer} = entry;
  const start = useFollowing(entry, 'startDate', shown.startDate);
  return (
    <>
      <DayBox
        label={t('pledge.terms.startDate')}
        value={start.value}
        onChange={start.onChangeText}
        error={start.error}
        latest={offer.today}
      />
      {shown.isOldEntry && (
        <>
          <FormDay
            control={control}
            name="interestPaidUntil"
            label={t('pledge.old.paidUntil')}
            optional
            earliest={shown.startDate || undefined}
            latest={offer.today}
          />
          <FormText
            control={control}
            name="oldNo"
            label={t('pledge.old.number')}
            optional
            autoCapitalize="characters"
          />
          <OldNoWarning oldNo={shown.oldNo} />
          <RowGroup>
            <FormSwitch
              control={control}
              name="releaseNow"
              title={t('pledge.old.releaseNow')}
              subtitle={t('pledge.old.releaseNowHint')}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}

function Split({entry: {control, shown, itemValues}}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const shares = splitOver(amountIn(shown.principal), itemValues, shown.splitMode);
  return (
    <>
      <FormChoice
        control={control}
        name="splitMode"
        label={t('pledge.split.label')}
        options={SPLITS.map(value => ({value, label: t(`pledge.split.${value}`)}))}
      />
      {shares.length > 1 && (
        <Card inset>
          <Breakdown
            lines={shown.items.map(({description}, index) => ({label: description, value: money(shares[index] ?? 0)}))}
          />
        </Card>
      )}
    </>
  );
}

interface Props {
  frame: PageProps;
  entry: LoanEntry;
  children: ReactNode;
  busy: boolean;
  /** Offers to go straight on to the register's next line. */
  inSeries: boolean;
  onSave(afterwards: Afterwards): void;
}

export function TermsStep({frame, entry, children, busy, inSeries, onSave}: Props) {
  const {t} = useTranslation();
  const {settings, isOn} = useCounter();
  const {control, shown, totalValue} = entry;
  const disabled = useJustArrived(entry.quote !== null);
  const amount = amountIn(shown.principal);
  const saveLabel = amount > 0 && !shown.isOldEntry ? t('pledge.lend', {amount}) : t('pledge.save');
  const limits = {value: totalValue, most: mostToLend(totalValue, settings.loanToValuePct)};

  return (
    <Page
      {...frame}
      action={{
        label: shown.releaseNow ? t('pledge.old.settle') : saveLabel,
        busy,
        disabled,
        onPress: () => onSave(shown.releaseNow ? 'release' : 'receipt'),
      }}
      secondAction={
        inSeries &&
        !shown.releaseNow && {
          label: t('pledge.old.another'),
          disabled: disabled || busy,
          onPress: () => onSave('another'),
        }
      }>
      {children}
      <FormAmount
        large
        control={control}
        name="principal"
        label={t('pledge.terms.principal')}
        hint={t(isOn('valuation') ? 'pledge.terms.worthAndMost' : 'pledge.terms.worth', limits)}
        autoFocus={shown.principal === ''}
        enterKeyHint="done"
      />
      <PayoutWarnings entry={entry} />
      <SchemeChoice entry={entry} />
      <RateAndTerm entry={entry} />
      <Dates entry={entry} />
      <QuoteCard entry={entry} />
      <Split entry={entry} />
      {isOn('cashDetails') && (
        <FormChoice
          control={control}
          name="payoutMethod"
          label={t('pledge.terms.payoutMethod')}
          options={PAYOUTS.map(value => ({value, label: t(`common.method.${value}`)}))}
        />
      )}
      {isOn('packets') && (
        <Pair>
          <FormText
            control={control}
            name="packetNo"
            optional
            label={t('loans.items.packet')}
            autoCapitalize="characters"
            {...entry.thenTo('place')}
          />
          <FormText control={control} name="place" optional label={t('loans.items.place')} enterKeyHint="done" />
        </Pair>
      )}
    </Page>
  );
}
