import type {Day} from '@core/dates';
import {figuresOn, quote, replayLoan, type LoanStep} from '@core/loans';
import {sum, type Money} from '@core/money';
import {loanNumber, receiptNumber} from '@core/numbers';
import {day, money, rows, type Block, type PaperDocument, type Stationery} from '@/documents';
import {dotted, present} from '@/lib/present';
import type {LoanFile} from '@/store';
import type {CustomerAccount} from '../queries';
import {customerRows} from './common';

const SUMS = ['lent', 'interestPaid', 'principalPaid'] as const;

type Line = {entry: string; date: Day; principal: Money} & Partial<Record<(typeof SUMS)[number], Money>>;

function lineOf({t, format}: Stationery, {event, day: date, figures, excess, waived}: LoanStep): Line | null {
  const line = (name: string, detail?: string | false) => {
    const number = receiptNumber(event);
    return {entry: dotted([name, detail || number]), date, principal: figures.principal};
  };
  switch (event.type) {
    case 'payment': {
      const over = excess > 0 && `${t('paper.overpaid')} ${format.money(excess)}`;
      return {
        ...line(t('paper.entry.payment'), over),
        interestPaid: figures.interestPart,
        principalPaid: figures.principalPart,
      };
    }
    case 'topUp':
      return {...line(t('paper.entry.topUp')), lent: event.fields.amount};
    case 'waiver':
      return line(t(event.fields.rounding ? 'paper.roundedOff' : 'paper.waived'), format.money(waived));
    case 'renewal':
      return line(t('paper.entry.renewal', {date: figures.dueDate}));
    case 'sale':
    case 'refund':
      return line(t(`paper.entry.${event.type}`), format.money(event.fields.amount));
    case 'itemRelease':
    case 'release':
    case 'forfeit':
      return line(t(`paper.entry.${event.type}`));
    default:
      return null;
  }
}

function accountOfLoan(paper: Stationery, file: LoanFile, today: Day) {
  const {t, settings} = paper;
  const {state, steps} = replayLoan(file);
  const terms = file.loan.fields;
  const start = quote(terms);
  const owed = terms.broughtForward?.closed?.as === 'released' ? 0 : start.state.principal;
  const opening: Line = {
    entry: t(terms.broughtForward ? 'paper.entry.broughtForward' : 'paper.entry.pledge'),
    date: terms.startDate,
    lent: terms.principal,
    interestPaid: start.payout.advance,
    principalPaid: terms.principal - owed,
    principal: owed,
  };
  const lines = [opening, ...present(steps.filter(step => !step.voidedBy).map(step => lineOf(paper, step)))];
  return {file, lines, state, figures: figuresOn(state, today, settings.graceDays)};
}

function loanTable({t}: Stationery, {file, lines}: ReturnType<typeof accountOfLoan>): Block {
  return {
    kind: 'table',
    title: t('paper.loanNumbered', {number: loanNumber(file.loan)}),
    columns: (['entryColumn', 'date', ...SUMS, 'principalOwed'] as const).map(name => ({title: t(`paper.${name}`)})),
    rows: lines.map(line => [
      line.entry,
      day(line.date),
      ...SUMS.map(name => money(line[name] || null)),
      money(line.principal),
    ]),
  };
}

/** Every loan of one customer as the books have it today. Voided entries are left out. */
export function statementDocument(paper: Stationery, {customer, files}: CustomerAccount, today: Day): PaperDocument {
  const {t, style, letterhead} = paper;
  const loans = files.map(file => accountOfLoan(paper, file, today));
  const lines = loans.flatMap(loan => loan.lines);
  const total = (figure: 'principal' | 'interestDue' | 'settlement') =>
    money(sum(loans.map(({figures}) => figures[figure])));
  const owedBack = sum(loans.map(({state}) => state.owedToCustomer));

  const blocks = present<Block>([
    {kind: 'headline', label: t('paper.owedToday'), value: total('settlement')},
    customerRows(paper, customer),
    rows(t('paper.summary'), [
      ...SUMS.map(name => ({label: t(`paper.${name}`), value: money(sum(lines.map(line => line[name] ?? 0)))})),
      {label: t('paper.principalOwed'), value: total('principal'), strong: true},
      {label: t('paper.interestOwed'), value: total('interestDue'), strong: true},
      owedBack > 0 && {label: t('paper.owedToCustomer'), value: money(owedBack), strong: true},
    ]),
    {
      kind: 'table',
      title: t('paper.loans'),
      empty: t('paper.noLoans'),
      columns: (['loan', 'statusColumn', 'dueDate', 'principalOwed', 'interestOwed', 'items'] as const).map(name => ({
        title: t(`paper.${name}`),
      })),
      rows: loans.map(({file, figures}) => [
        loanNumber(file.loan),
        t(`loans.status.${figures.status}`),
        day(figures.dueDate),
        money(figures.principal),
        money(figures.interestDue),
        file.items.map(item => item.fields.description).join(', '),
      ]),
    },
    ...loans.map(loan => loanTable(paper, loan)),
  ]);
  const title = t('paper.statement');
  return {
    name: `${title} ${customer.fields.name}`,
    style,
    sections: [{letterhead, title, lines: [t('paper.asOn', {date: today})], blocks}],
  };
}
