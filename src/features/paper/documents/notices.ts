import type {Day} from '@core/dates';
import {itemsHeld, settlementBill} from '@core/loans';
import type {Fields} from '@core/records';
import {
  money,
  rows,
  stationeryFor,
  type Block,
  type PaperDocument,
  type Section,
  type Stationery,
  type StationeryOrder,
} from '@/documents';
import {loanBlanks} from '@/documents/messages';
import {fillWording, wordingOf} from '@/documents/wording';
import {present} from '@/lib/present';
import type {Addressee} from '../queries';
import {customerRows, goods} from './common';

interface NoticeRun {
  kind: Fields<'notice'>['kind'];
  today: Day;
  /** The last day to pay. */
  lastDay: Day;
}

/** Its days are written out here, since the batch around it may be in another language. */
function noticeSection(
  paper: Stationery,
  {kind, today, lastDay}: NoticeRun,
  {loan, file, customer}: Addressee,
): Section {
  const {t, format, settings, letterhead} = paper;
  const {language} = paper.style;
  const wording = `${kind}Notice` as const;
  const blanks = {...loanBlanks({settings, loan, language, today}), lastDay: format.day(lastDay)};
  const bill = settlementBill(loan.state, today);
  return {
    letterhead,
    title: t(`paper.wording.${wording}`),
    number: loan.number,
    lines: [format.day(today)],
    code: loan.provisionalNo,
    blocks: present<Block>([
      // A letter may be opened by anyone at the address, so it carries no part of the ID number.
      customerRows(paper, customer && {...customer, fields: {...customer.fields, idNumber: ''}}),
      rows(t('paper.loan'), [
        {label: t('paper.pledgedOn'), value: format.day(loan.startDate)},
        {label: t('paper.dueDate'), value: format.day(loan.dueDate)},
        {label: t('paper.principalOwed'), value: money(bill.principal)},
        {label: t('paper.interestOwed'), value: money(bill.interest)},
        bill.rounding > 0 && {label: t('paper.roundedOff'), value: money(bill.rounding)},
        {label: t('paper.owedToday'), value: money(bill.total), strong: true},
      ]),
      {kind: 'headline', label: t('paper.lastDay'), value: format.day(lastDay)},
      {kind: 'text', text: fillWording(wording, wordingOf(settings, wording, language), blanks)},
      goods(paper, t('paper.pledged'), itemsHeld(file, loan.state)),
      {kind: 'signatures', labels: [t('paper.sign.shop')]},
    ]),
  };
}

/** One letter per loan, each in its customer's language. */
export function noticesDocument(order: StationeryOrder, run: NoticeRun, addressees: Addressee[]): PaperDocument {
  const papers = {en: stationeryFor({...order, language: 'en'}), hi: stationeryFor({...order, language: 'hi'})};
  const {t, style} = papers[order.language];
  return {
    name: `${t(`paper.wording.${run.kind}Notice`)} ${run.today}`,
    style,
    sections: addressees.map(to => noticeSection(papers[to.customer?.fields.language ?? order.language], run, to)),
  };
}
