// What every action on a loan shares: its guards, and the dating, numbering and stamping of its events.
import {laterOf, type Day} from '@core/dates';
import {forfeitBar, madeAtOf, replayLoan, type Bill, type LoanHistory, type LoanReplay} from '@core/loans';
import type {Money} from '@core/money';
import {isFromNewerRelease, ruleOf, type EventType, type FieldsInput, type LoanEvent, type Method} from '@core/records';
import {loanFile} from '@/store';
import {Refusal} from './refusal';
import type {Work} from './work';

/** How a customer pays: all by `method`, or all but a part that comes another way. */
export interface Tender {
  method: Method;
  second?: {method: Method; amount: Money} | null;
  note?: string;
}

export function mustBeSoundTender(amount: Money, {method, second}: Tender) {
  if (second?.method === method) {
    throw new Refusal('loans.refusal.sameMethod', {field: 'secondMethod'});
  }
  if (second && !(second.amount > 0 && second.amount < amount)) {
    throw new Refusal('loans.refusal.secondPart', {field: 'secondAmount', values: {amount}});
  }
}

type Details<Type extends EventType> = Omit<
  FieldsInput<Type>,
  'loanId' | 'date' | 'madeAt' | 'paidAt' | 'provisionalNo'
>;

/** One action is one receipt, however many events and loans it has. */
async function receiptNumber(work: Work) {
  const prefix = `${work.branch.fields.code}-`;
  const given = work.changes.map(({fields}) => ('receiptNo' in fields ? fields.provisionalNo : null));
  return given.find(number => number?.startsWith(prefix)) ?? work.number('receiptNo');
}

/** One loan within an action. Its `state` follows each event that is added. */
class LoanWork {
  history: LoanHistory;
  replay: LoanReplay;
  /** Today, unless a phone with a faster clock has already dated an event later. */
  readonly day: Day;
  private readonly work: Work;

  constructor(work: Work, history: LoanHistory) {
    work.moveTo(history.loan.fields.branchId);
    this.work = work;
    this.history = history;
    this.replay = replayLoan(history);
    this.day = laterOf(work.today, this.state.lastEventOn);
  }

  get state() {
    return this.replay.state;
  }

  /** Passes for a loan that is paid and awaiting collection too. */
  mustBeOpen() {
    if (this.state.closedOn !== null) {
      throw new Refusal('loans.refusal.loanClosed');
    }
  }

  mustBeOwing() {
    this.mustBeOpen();
    if (this.state.standing === 'paid') {
      throw new Refusal('loans.refusal.nothingOwed');
    }
  }

  mustNotBeHeld() {
    if (this.state.onHold) {
      throw new Refusal('loans.refusal.onHold');
    }
  }

  mustBeForfeitable() {
    const bar = forfeitBar(this.state, this.work.today, this.work.settings);
    if (bar) {
      throw new Refusal(`loans.refusal.${bar.reason}`, {values: bar});
    }
  }

  async add<Type extends EventType>(type: Type, details: Details<Type>) {
    const {work, history} = this;
    work.moveTo(history.loan.fields.branchId);
    const fields = {
      ...details,
      loanId: history.loan.id,
      date: this.day,
      [type === 'payment' ? 'paidAt' : 'madeAt']: this.nextInstant(),
      ...(ruleOf(type).numbered && {provisionalNo: await receiptNumber(work)}),
    };
    const event = work.put(type, fields as FieldsInput<Type>) as LoanEvent;
    this.history = {...history, events: [...history.events, event]};
    this.replay = replayLoan(this.history);
    if ('printed' in event.fields) {
      event.fields.printed = this.replay.steps.find(step => step.event === event)?.figures ?? null;
    }
    return event;
  }

  /** Takes an amount, as one payment for each method. */
  async take(amount: Money, {method, second, note}: Tender) {
    mustBeSoundTender(amount, {method, second});
    await this.add('payment', {amount: amount - (second?.amount ?? 0), method, note});
    if (second) {
      await this.add('payment', {amount: second.amount, method: second.method});
    }
  }

  async roundOff(amount: Money) {
    if (amount > 0) {
      await this.add('waiver', {amount, rounding: true});
    }
  }

  /** Collects a bill in full. `agreed` is the total that the customer was told, which midnight or a sync can outdate. */
  async settle(bill: Bill, {agreed, waiverReason = '', ...tender}: Tender & {agreed?: Money; waiverReason?: string}) {
    if (agreed !== undefined && agreed !== bill.total) {
      throw new Refusal('loans.refusal.amountChanged', {values: {amount: bill.total}});
    }
    if (bill.waived > 0) {
      if (waiverReason.trim() === '') {
        throw new Refusal('problems.required', {field: 'waiverReason'});
      }
      await this.add('waiver', {amount: bill.waived, reason: waiverReason});
    }
    await this.roundOff(bill.rounding);
    if (bill.total > 0) {
      await this.take(bill.total, tender);
    }
  }

  /** A slow clock must not put a new event before one that this phone has already seen. */
  private nextInstant() {
    const sameDay = this.replay.steps.filter(step => step.day === this.day);
    const after = sameDay.reduce((latest, step) => Math.max(latest, Date.parse(madeAtOf(step.event)) + 1), 0);
    return new Date(Math.max(after, Date.parse(this.work.now()))).toISOString();
  }
}

export async function workOnLoan(work: Work, loanId: string) {
  const file = await loanFile(work.db, loanId);
  if (!file) {
    throw new Refusal('loans.refusal.notFound');
  }
  if (file.records.some(isFromNewerRelease)) {
    throw new Refusal('loans.refusal.needsUpdate');
  }
  return new LoanWork(work, file);
}

export function mustBeWithinRateCap({settings: {rateCapPct}}: Work, ratePct: number) {
  if (rateCapPct !== null && ratePct > rateCapPct) {
    throw new Refusal('loans.refusal.overRateCap', {field: 'ratePct', values: {cap: rateCapPct}});
  }
}
