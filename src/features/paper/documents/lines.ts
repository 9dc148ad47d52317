// What one action did to one loan, as the rows of a receipt.
import {replayLoan, saleSurplus, type LoanState, type LoanStep} from '@core/loans';
import {sum} from '@core/money';
import type {LoanEvent, PrintedFigures} from '@core/records';
import {day, money, type Row, type Stationery} from '@/documents';
import {present} from '@/lib/present';
import type {LoanFile} from '@/store';

type Receipted = Extract<LoanEvent, {fields: {printed: unknown}}>;

export interface Act {
  event: Receipted;
  /** As first printed. A payment from another phone may since have changed how the books split it. */
  figures: PrintedFigures;
  voided: boolean;
}

export interface LoanPart {
  file: LoanFile;
  acts: Act[];
  /** The loan just after the action, leaving aside all that came later. */
  after: LoanState;
}

const isReceipted = (step: LoanStep): step is LoanStep & {event: Receipted} => 'printed' in step.event.fields;

export function loanPart(file: LoanFile, actionId: string): LoanPart | null {
  const {steps} = replayLoan(file);
  const own = steps.filter(step => step.event.actionId === actionId).filter(isReceipted);
  const last = own[own.length - 1];
  if (!last) {
    return null;
  }
  const untilThen = steps.slice(0, steps.indexOf(last) + 1).map(step => step.event);
  return {
    file,
    acts: own.map(({event, figures, voidedBy}) => ({
      event,
      figures: event.fields.printed ?? figures,
      voided: voidedBy !== null,
    })),
    after: replayLoan({loan: file.loan, events: untilThen}).state,
  };
}

export function eventsOf<Type extends Receipted['type']>(acts: Act[], ...types: Type[]) {
  const wanted = (event: Receipted): event is Extract<Receipted, {type: Type}> =>
    types.some(type => type === event.type);
  return acts.map(act => act.event).filter(wanted);
}

export const totalOf = (events: {fields: {amount: number}}[]) => sum(events.map(event => event.fields.amount));

const amountRow = (label: string, amount: number) => amount > 0 && {label, value: money(amount)};

function saleRows({t}: Stationery, {acts, after}: LoanPart): Row[] {
  return eventsOf(acts, 'sale').flatMap(({fields}) => {
    const surplus = saleSurplus(after, fields);
    const result = surplus < 0 ? 'shortfall' : fields.surplusTo === 'customer' ? 'surplusOwed' : 'surplus';
    return present<Row>([
      amountRow(t('paper.principalOwed'), after.closing?.principal ?? 0),
      amountRow(t('paper.interestOwed'), after.closing?.interest ?? 0),
      amountRow(t('paper.saleCosts'), fields.costs),
      {label: t(`paper.${result}`), value: money(Math.abs(surplus)), strong: true},
    ]);
  });
}

function balanceRows({t}: Stationery, {acts}: LoanPart): Row[] {
  const last = acts[acts.length - 1];
  if (!last || last.event.type === 'sale' || last.event.type === 'refund') {
    return [];
  }
  const {principal, interestDue, interestPaidUntil, dueDate} = last.figures;
  const running = principal + interestDue > 0;
  const renewed = eventsOf(acts, 'renewal').length > 0;
  return present<Row>([
    running && {label: t('paper.principalOwed'), value: money(principal)},
    amountRow(t('paper.interestOwed'), interestDue),
    {label: t('paper.balance'), value: money(principal + interestDue), strong: true},
    running && {label: t('paper.paidUntil'), value: day(interestPaidUntil)},
    running && {label: t(renewed ? 'paper.newDueDate' : 'paper.dueDate'), value: day(dueDate), strong: true},
  ]);
}

export function loanRows(paper: Stationery, part: LoanPart): Row[] {
  const {t} = paper;
  const {acts} = part;
  const paid = acts.filter(act => act.event.type === 'payment').map(act => act.figures);
  const interest = sum(paid.map(figures => figures.interestPart));
  const principal = sum(paid.map(figures => figures.principalPart));
  const waived = (rounding: boolean) =>
    totalOf(eventsOf(acts, 'waiver').filter(({fields}) => fields.rounding === rounding));
  const newRate = eventsOf(acts, 'renewal')[0]?.fields.ratePct ?? null;

  return present<Row>([
    amountRow(t('paper.interestPaid'), interest),
    amountRow(t('paper.principalPaid'), principal),
    amountRow(t('paper.overpaid'), totalOf(eventsOf(acts, 'payment')) - interest - principal),
    amountRow(t('paper.waived'), waived(false)),
    amountRow(t('paper.roundedOff'), waived(true)),
    amountRow(t('paper.toppedUp'), totalOf(eventsOf(acts, 'topUp'))),
    amountRow(t('paper.refunded'), totalOf(eventsOf(acts, 'refund'))),
    newRate !== null && {label: t('paper.newRate'), value: t('paper.perMonth', {rate: newRate})},
    ...saleRows(paper, part),
    ...balanceRows(paper, part),
  ]);
}
