import {useTranslation} from 'react-i18next';
import {addMonths} from '@core/dates';
import {settlementBill, type LoanState} from '@core/loans';
import {HUNDREDTHS} from '@core/money';
import {mostToLend} from '@core/valuation';
import {amountText} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Card, FormAmount, LoadedPage, Page, Row, RowGroup, Section} from '@/ui';
import {GoodsChoice, MetalFields} from '../components/MetalFields';
import {QuoteCard} from '../components/QuoteCard';
import {RateAndTerm, SchemeChoice} from '../components/TermFields';
import type {ShownItem} from '../form/fillIn';
import {useLoanEntry, type LoanEntry} from '../form/useLoanEntry';
import {blankItem} from '../form/values';
import {formBasis, type FormBasis} from '../queries';

const WEIGHING = ['items.0.weightG', 'items.0.stoneWeightG', 'items.0.purity'] as const;
const MONTHS_ASKED_ABOUT = [1, 2, 3, 6, 12];

function CostOverTime({state}: {state: LoanState}) {
  const {t} = useTranslation();
  const {money, day} = useFormat();
  const lines = MONTHS_ASKED_ABOUT.map(count => {
    const on = addMonths(state.startDate, count);
    return {label: t('pledge.calculator.after', {count}), note: day(on), value: money(settlementBill(state, on).total)};
  });
  return (
    <Section title={t('pledge.calculator.overTime')}>
      <Card>
        <Breakdown lines={lines} />
      </Card>
    </Section>
  );
}

function Scales({entry, item}: {entry: LoanEntry; item: ShownItem}) {
  const {t} = useTranslation();
  const {money, grouping} = useFormat();
  const pct = entry.offer.settings.loanToValuePct;
  const most = mostToLend(entry.totalValue, pct);
  return (
    <Section title={t('pledge.calculator.byWeight')}>
      <GoodsChoice entry={entry} item={item} index={0} />
      {item.byWeight && <MetalFields entry={entry} item={item} index={0} next="principal" />}
      {item.valuation && (
        <RowGroup>
          <Row
            title={t('pledge.mostToLend', {pct})}
            subtitle={t('pledge.calculator.useMost', {value: item.valuation.value})}
            value={money(most)}
            onPress={() => {
              entry.set('principal', amountText(most - (most % HUNDREDTHS), grouping));
              entry.form.setFocus('principal');
            }}
          />
        </RowGroup>
      )}
    </Section>
  );
}

function Calculator({basis}: {basis: FormBasis}) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  const {isOn} = useCounter();
  const entry = useLoanEntry(basis, {items: [{...blankItem(), goods: 'gold'}]});
  const [item] = entry.shown.items;

  async function lend() {
    if (await entry.form.trigger(['principal', 'ratePct', 'termMonths', ...WEIGHING], {shouldFocus: true})) {
      const {principal, ratePct, termMonths, schemeId} = entry.form.getValues();
      const weighed =
        item?.byWeight && item.weightG
          ? {goods: item.goods, weightG: item.weightG, stoneWeightG: item.stoneWeightG, purity: item.purity}
          : undefined;
      navigation.replace('NewLoan', {quoted: {principal, ratePct, termMonths, schemeId}, weighed});
    }
  }

  return (
    <Page title={t('pledge.calculator.title')} action={{label: t('pledge.calculator.lend'), onPress: lend}}>
      <FormAmount
        large
        autoFocus
        control={entry.control}
        name="principal"
        label={t('pledge.terms.principal')}
        enterKeyHint="done"
      />
      <SchemeChoice entry={entry} />
      <RateAndTerm entry={entry} />
      <QuoteCard entry={entry} />
      {isOn('valuation') && item && <Scales entry={entry} item={item} />}
      {entry.quote && <CostOverTime state={entry.quote.state} />}
    </Page>
  );
}

/** A quote with no customer. */
export function CalculatorScreen() {
  const {t} = useTranslation();
  const basis = useStoreQuery(formBasis, null);
  return (
    <LoadedPage title={t('pledge.calculator.title')} query={basis}>
      {data => <Calculator basis={data} />}
    </LoadedPage>
  );
}
