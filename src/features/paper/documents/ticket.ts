import {annualPercentageRate} from '@core/annualRate';
import {quote, replayLoan, type Quote} from '@core/loans';
import {loanNumber} from '@core/numbers';
import {day, money, rows, schemeInWords, type Block, type Section, type Stationery} from '@/documents';
import {present} from '@/lib/present';
import type {LoanFile} from '@/store';
import type {Customer} from '../queries';
import {customerRows, goods, provisionalLine, servedBy} from './common';

/** Interest and fees taken at payout count as finance charge, and not as money financed. */
function disclosure({t}: Stationery, {state, payout, atDueDate}: Quote): Block {
  const [financed, repaid] = [payout.handedOver, atDueDate.total];
  const rate = annualPercentageRate({financed, repaid, startDate: state.startDate, dueDate: state.dueDate});
  const box = (name: 'rate' | 'charge' | 'financed' | 'total') => ({
    label: t(`paper.disclosure.${name}`),
    note: t(`paper.disclosure.${name}Note`, {date: state.dueDate}),
  });
  return {
    kind: 'figures',
    title: t('paper.disclosure.title'),
    figures: [
      {...box('rate'), value: rate === null ? null : `${rate.toFixed(2)}%`, strong: true},
      {...box('charge'), value: money(repaid - financed), strong: true},
      {...box('financed'), value: money(financed)},
      {...box('total'), value: money(repaid)},
    ],
  };
}

/** Its figures come from the loan's terms alone, which never change, so every reprint agrees with the first. */
export function ticketSection(paper: Stationery, file: LoanFile, customer: Customer | null): Section {
  const {t, format, settings, letterhead} = paper;
  const {loan, items, packet} = file;
  const terms = loan.fields;
  const quoted = quote(terms);
  const {payout, state, atDueDate} = quoted;
  const madeEarlier = terms.isOldEntry || terms.importBatchId !== null;
  // What was paid before a loan came into these books is unknown, and a disclosure without it would be wrong.
  const wholeCostKnown = terms.interestPaidUntil === null && terms.broughtForward === null;

  return {
    letterhead,
    title: t('paper.ticket'),
    number: loanNumber(loan),
    lines: present([
      provisionalLine(paper, terms.loanNo, terms.provisionalNo),
      terms.oldNo && t('paper.oldNumber', {number: terms.oldNo}),
      madeEarlier ? format.day(terms.startDate) : format.dayAndTime(loan.updatedAt),
    ]),
    stamp: replayLoan(file).state.standing === 'void' ? t('paper.void') : undefined,
    code: terms.provisionalNo,
    blocks: present<Block>([
      {
        kind: 'headline',
        label: t('paper.amountLent'),
        value: money(terms.principal),
        note: format.words(terms.principal),
      },
      customerRows(paper, customer),
      rows(t('paper.loan'), [
        {label: t('paper.pledgedOn'), value: day(terms.startDate)},
        {label: t('paper.rate'), value: t('paper.perMonth', {rate: terms.ratePct})},
        {label: t('paper.term'), value: t('paper.months', {count: terms.termMonths})},
        payout.advance > 0 && {label: t('paper.advance'), value: money(payout.advance)},
        payout.fee > 0 && {label: t('paper.fee'), value: money(payout.fee)},
        (payout.handedOver !== terms.principal || terms.payoutMethod !== 'cash') && {
          label: t('paper.handedOverBy', {method: t(`common.method.${terms.payoutMethod}`)}),
          value: money(payout.handedOver),
        },
        state.principal !== terms.principal && {label: t('paper.principalOwed'), value: money(state.principal)},
        {label: t('paper.paidUntil'), value: day(terms.interestPaidUntil)},
        {label: t('paper.packet'), value: packet?.fields.packetNo ?? null},
        {label: t('paper.dueDate'), value: day(state.dueDate), strong: true},
        {label: t('paper.redeemThen'), value: money(atDueDate.total), strong: true},
      ]),
      goods(paper, t('paper.pledged'), items),
      settings.usDisclosure && wholeCostKnown && disclosure(paper, quoted),
      {
        kind: 'text',
        title: t('paper.scheme.title'),
        text: schemeInWords(t, terms.ratePct, terms.scheme).join(' '),
        small: true,
      },
      {
        kind: 'text',
        title: t('paper.terms'),
        text: settings.ticketTerms.trim() || t('paper.standardTerms'),
        small: true,
      },
      {kind: 'signatures', labels: [t('paper.sign.customer'), t('paper.sign.shop')]},
    ]),
    footer: servedBy(paper, loan),
  };
}
