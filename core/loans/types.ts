import type {Day} from '../dates';
import type {Movement} from '../ledger';
import type {Money} from '../money';
import type {LoanEvent, PrintedFigures, SchemeTerms, ShopRecord} from '../records';

export interface LoanHistory {
  loan: ShopRecord<'loan'>;
  items: ShopRecord<'item'>[];
  /** In any order. */
  events: LoanEvent[];
}

/** `paid` is settled, with the goods still in the shop. */
export type Standing = 'open' | 'paid' | 'released' | 'forfeited' | 'sold' | 'void';
export type LoanStatus = Exclude<Standing, 'open'> | 'active' | 'overdue';

/** What no single counter would allow, but phones that could not see each other have done. */
export type AnomalyKind =
  /** A payment beyond the debt, until it is refunded. */
  | 'overpaid'
  /** A release with something owing, or a top-up after the close. */
  | 'closedShort'
  /** A release or forfeit of goods that had already gone. */
  | 'secondClose'
  /** A void, refund or sale of what another had already settled. Only the cash that it moved counts. */
  | 'secondSettlement'
  | 'overRefunded'
  /** A top-up that leaves more out than the held items are worth, until that is repaid. */
  | 'uncovered'
  /** A forfeit of a loan that had been paid or renewed. */
  | 'forfeitNotDue'
  | 'saleWithoutForfeit';

export interface Anomaly {
  kind: AnomalyKind;
  recordId: string;
  amount: Money;
}

/** Owed to the customer because of this payment or sale, which a refund names. */
interface Credit {
  recordId: string;
  cause: 'payment' | 'sale';
  amount: Money;
}

/** Where a loan stands after its last event. Any later day's figures follow from this alone. */
export interface LoanState extends Pick<SchemeTerms, 'counting' | 'blockDays' | 'minimumDays' | 'roundDownTo'> {
  standing: Standing;
  /** Still out. Zero once the loan is closed. */
  principal: Money;
  startDate: Day;
  dueDate: Day;
  termMonths: number;
  interestPaidUntil: Day;

  /** The rate since the last fixing. */
  ratePct: number;
  /** The rate before any step, to which a renewal returns. */
  agreedRatePct: number;
  /** The last renewal, from which rate steps are counted. */
  renewedOn: Day | null;
  /** Earliest first. */
  comingSteps: {on: Day; ratePct: number}[];
  /** Null until the first fixing. */
  fixedOn: Day | null;
  /** Interest left owing at the last fixing, less part-payments since. */
  carried: Money;

  closedOn: Day | null;
  /** The release or forfeit that closed the loan, and what was owing then. */
  closing: {recordId: string; principal: Money; interest: Money} | null;
  /** A negative surplus is a shortfall. */
  sale: {recordId: string; on: Day; amount: Money; surplus: Money} | null;
  releasedItemIds: string[];
  owedToCustomer: Money;
  credits: Credit[];
  anomalies: Anomaly[];

  onHold: boolean;
  holdIds: string[];
  ticketLost: boolean;
  lastReminderOn: Day | null;
  /** A renewal clears it, since a notice speaks of one due date. */
  lastNoticeOn: Day | null;
  /** The latest day to pay that any notice of this term has named. */
  noticeLastDay: Day | null;
  /** The start, until there is an event. */
  lastEventOn: Day;
}

/** One line in the working of a loan's interest. */
export interface Charge {
  /** `topUp` is what new money owes for the rest of a period that was already charged. */
  kind: 'period' | 'topUp' | 'broughtForward';
  from: Day;
  to: Day;
  principal: Money;
  ratePct: number;
  /** The time charged, which `spanOf` puts into months and days. */
  ticks: number;
  interest: Money;
}

export interface LoanStep {
  event: LoanEvent;
  /** The day on which it counts. */
  day: Day;
  /** The void that undid it, or its loan. A voided step keeps the figures that it had until then. */
  voidedBy: string | null;
  /** How a payment was split, and the loan just after the event. */
  figures: PrintedFigures;
  /** The part of a payment that was beyond the debt. */
  excess: Money;
  waived: Money;
}

/** The days, from `since` to the one before `until`, that a loan ended with something owing under one due date. */
export interface DueSpell {
  since: Day;
  until: Day;
  dueDate: Day;
}

export interface LoanReplay {
  state: LoanState;
  /** In replay order. */
  steps: LoanStep[];
  movements: Movement[];
  /** Interest charged up to the last fixing. */
  charges: Charge[];
  /** As each day knew them: a later void changes none. */
  dueSpells: DueSpell[];
}
