import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {parseAmount} from '@core/money';
import {field, type ShopRecord} from '@core/records';
import {metalValue, purityName} from '@core/valuation';
import {amountInput, amountText, decimalInput, orBlank} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {latestMetalRates} from '@/store';
import {FormAmount, FormDecimal, LoadedPage, Page, Row, RowGroup, Section} from '@/ui';
import {setMetalRates} from '../actions';

const RATES_SHOWN = 10;
/** Newspapers quote these grades, so seeing them catches a 22K rate that was typed in as pure gold's. */
const QUOTED_GRADES = [
  {metal: 'gold', fineness: 9160},
  {metal: 'silver', fineness: 9250},
] as const;

const perGram = orBlank(amountInput(field.money)).transform(rate => rate ?? 0);
const ratesForm = z.object({
  gold: perGram,
  silver: perGram,
  loanToValuePct: decimalInput(2, field.decimal(2, 100).positive('notPositive')),
});

function RatesForm({rates}: {rates: ShopRecord<'metalRate'>[]}) {
  const {t} = useTranslation();
  const {dayAndTime} = useFormat();
  const {grouping, loanToValuePct} = useCounter().settings;
  const current = rates[0]?.fields;
  const form = useForm({
    resolver: zodResolver(ratesForm),
    defaultValues: {
      gold: amountText(current?.gold || null, grouping),
      silver: amountText(current?.silver || null, grouping),
      loanToValuePct: String(loanToValuePct),
    },
  });
  const typed = form.watch();
  const save = useAction(setMetalRates, {form, onDone: useSaved('schemes.metal.saved')});
  return (
    <Page
      title={t('schemes.metal.title')}
      action={{label: t('schemes.metal.save'), busy: save.busy, onPress: () => form.handleSubmit(save.run)()}}>
      {QUOTED_GRADES.map(({metal, fineness}) => {
        const rate = metalValue({weightG: 1, stoneWeightG: null, fineness}, parseAmount(typed[metal]).value ?? 0);
        const hint = rate > 0 ? t('schemes.metal.grade', {grade: purityName(fineness, metal), rate}) : undefined;
        return (
          <FormAmount
            key={metal}
            control={form.control}
            name={metal}
            label={t(`schemes.metal.${metal}`)}
            hint={hint}
            inWords={false}
          />
        );
      })}
      <FormDecimal
        control={form.control}
        name="loanToValuePct"
        label={t('schemes.metal.loanToValue')}
        hint={t('schemes.metal.loanToValueHint')}
        suffix="%"
      />
      {rates.length > 0 && (
        <Section title={t('schemes.metal.latest')}>
          <RowGroup>
            {rates.map(({id, updatedAt, fields}) => (
              <Row key={id} title={t('schemes.metal.both', fields)} subtitle={dayAndTime(updatedAt)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}

export function MetalRatesScreen() {
  const {t} = useTranslation();
  const rates = useStoreQuery(latestMetalRates, RATES_SHOWN);
  return (
    <LoadedPage title={t('schemes.metal.title')} query={rates}>
      {list => <RatesForm key={list[0]?.id} rates={list} />}
    </LoadedPage>
  );
}
