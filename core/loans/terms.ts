// What follows from a loan's terms before anything has happened to it.
import {addDays, addMonths, earlierOf, laterOf, type Day} from '../dates';
import type {Money} from '../money';
import {schemeTerms, type Fields, type SchemeTerms} from '../records';
import {endOfChargedPeriod, MONTH_TICKS} from './counting';
import {interestFor} from './interest';
import type {LoanState} from './types';

export type LoanTerms = Pick<Fields<'loan'>, 'principal' | 'ratePct' | 'startDate' | 'termMonths'> &
  Partial<Pick<Fields<'loan'>, 'scheme' | 'fee' | 'interestPaidUntil' | 'broughtForward' | 'countsOn'>>;

export const DEFAULT_SCHEME: SchemeTerms = schemeTerms.parse({});

export interface Payout {
  principal: Money;
  advance: Money;
  fee: Money;
  handedOver: Money;
}

export function payoutOf(terms: Pick<LoanTerms, 'principal' | 'ratePct' | 'scheme' | 'fee'>): Payout {
  const {principal, fee = 0} = terms;
  const advance = terms.scheme?.firstMonthInAdvance ? interestFor(principal, terms.ratePct, MONTH_TICKS) : 0;
  return {principal, advance, fee, handedOver: principal - advance - fee};
}

/** The ledger day of an old loan's payout. Null if it was before the ledger began: the opening cash reflects it. */
export function oldLoanPayoutDate(entry: {startDate: Day; firstLedgerDay: Day; today: Day; byOwner: boolean}) {
  if (entry.startDate < entry.firstLedgerDay) {
    return null;
  }
  return entry.byOwner ? entry.startDate : entry.today;
}

/** The rate steps of a term that begins on `from`. */
export function stepsOfTerm(scheme: SchemeTerms, from: Day, dueDate: Day): LoanState['comingSteps'] {
  return scheme.rateSteps
    .map(({afterDays, ratePct}) => ({on: afterDays === null ? dueDate : addDays(from, afterDays), ratePct}))
    .sort((a, b) => (a.on === b.on ? a.ratePct - b.ratePct : a.on < b.on ? -1 : 1));
}

export function stateAtStart(terms: LoanTerms): LoanState {
  const scheme = terms.scheme ?? DEFAULT_SCHEME;
  const brought = terms.broughtForward;
  const startDate = earlierOf(terms.startDate, terms.countsOn ?? terms.startDate);
  const dueDate = brought?.dueDate ?? addMonths(startDate, terms.termMonths);
  const principal = brought?.principal ?? terms.principal;
  const carried = brought?.carried ?? 0;
  const renewedOn = brought?.renewedOn ?? null;
  const counting = {
    startDate,
    counting: scheme.counting,
    blockDays: scheme.blockDays,
    minimumDays: Math.max(scheme.minimumDays, scheme.firstMonthInAdvance ? 30 : 0),
  };
  const paidUntil = terms.interestPaidUntil && terms.interestPaidUntil > startDate ? terms.interestPaidUntil : null;
  // A negative `carried` is a part-payment since the start, which is all that moved the paid-up-to date.
  const fixedOn = brought?.fixedOn ?? (carried < 0 ? null : paidUntil);
  return {
    standing: principal > 0 || carried > 0 ? 'open' : 'paid',
    principal,
    ...counting,
    roundDownTo: scheme.roundDownTo,
    dueDate,
    termMonths: terms.termMonths,
    interestPaidUntil: paidUntil && carried === 0 ? endOfChargedPeriod(counting, paidUntil) : (paidUntil ?? startDate),
    ratePct: terms.ratePct,
    agreedRatePct: terms.ratePct,
    renewedOn,
    comingSteps: stepsOfTerm(scheme, renewedOn ?? startDate, dueDate),
    fixedOn: fixedOn && laterOf(fixedOn, startDate),
    carried,
    closedOn: null,
    closing: null,
    sale: null,
    releasedItemIds: [],
    owedToCustomer: 0,
    credits: [],
    anomalies: [],
    onHold: false,
    holdIds: [],
    ticketLost: false,
    lastReminderOn: null,
    lastNoticeOn: null,
    noticeLastDay: null,
    lastEventOn: startDate,
  };
}
