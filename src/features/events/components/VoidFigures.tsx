import {useTranslation} from 'react-i18next';
import type {Movement} from '@core/ledger';
import {figuresOn, type LoanFigures} from '@core/loans';
import {sum} from '@core/money';
import {METHODS} from '@core/records';
import {signedMoney} from '@/lib/cashWords';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {Breakdown, Card, Section} from '@/ui';
import type {VoidOutcome} from '../voiding';

/** What a void puts in today's ledger, by method. */
export function Reversals({movements}: {movements: Movement[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const lines = METHODS.map(method => {
    const amount = sum(movements.map(movement => (movement.method === method ? movement.amount : 0)));
    const label = t(amount < 0 ? 'events.void.goesOut' : 'events.void.comesIn', {method: t(`common.method.${method}`)});
    return amount !== 0 && {label, value: signedMoney(format, amount)};
  });
  return (
    present(lines).length > 0 && (
      <Section title={t('events.void.inLedger')}>
        <Card inset>
          <Breakdown lines={lines} />
        </Card>
      </Section>
    )
  );
}

/** Those of a loan's figures that a void changes. */
export function LoanAfterVoid({number, outcome: {before, after, day}}: {number: string; outcome: VoidOutcome}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {graceDays} = useCounter().settings;

  function change(label: string, show: (figures: LoanFigures & {owed: number}) => string) {
    const [was, value = ''] = [before, after].map(({state}) =>
      show({...figuresOn(state, day, graceDays), owed: state.owedToCustomer}),
    );
    return was !== value && {label, value, note: t('events.void.now', {value: was})};
  }
  const lines = present([
    change(t('events.void.status'), ({status}) => t(`loans.status.${status}`)),
    change(t('loans.principal'), ({principal}) => format.money(principal)),
    change(t('loans.interestDue'), ({interestDue}) => format.money(interestDue)),
    change(t('loans.dueDate'), ({dueDate}) => format.day(dueDate)),
    change(t('sync.refund.owed'), ({owed}) => format.money(owed)),
  ]);
  return (
    lines.length > 0 && (
      <Section title={t('events.void.after', {number})}>
        <Card inset>
          <Breakdown lines={lines} />
        </Card>
      </Section>
    )
  );
}
