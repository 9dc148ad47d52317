// A loan's account together with what it has put in the shop's books.
import {earlierOf, laterOf, type Day} from '../dates';
import type {Movement, MovementKind} from '../ledger';
import type {Money} from '../money';
import type {SchemeTerms, ShopRecord} from '../records';
import {fix, openAccount, type Account} from './account';
import {interestDueOn} from './interest';
import {DEFAULT_SCHEME, payoutOf} from './terms';
import type {AnomalyKind} from './types';

export interface Book extends Account {
  scheme: SchemeTerms;
  movements: Movement[];
  /** The payments and sales that a refund has already named. */
  refunded: Set<string>;
}

/** Books a movement, on the day that the replay has reached unless it says otherwise. */
export function post(book: Book, recordId: string, kind: MovementKind, moved: Partial<Movement>) {
  // Spelled out, because spreading a table of zeros here takes longer than all the rest of a replay.
  const nothing: Movement = {
    recordId,
    kind,
    date: book.state.lastEventOn,
    method: null,
    amount: 0,
    interest: 0,
    fees: 0,
    waived: 0,
    lent: 0,
    broughtIn: 0,
    recovered: 0,
    forfeited: 0,
    closedShort: 0,
    saleResult: 0,
    saleInterest: 0,
    owed: 0,
    opened: 0,
  };
  book.movements.push(Object.assign(nothing, moved));
}

export function flag({state}: Book, kind: AnomalyKind, recordId: string, amount: Money = 0) {
  state.anomalies.push({kind, recordId, amount});
}

function blankBook({fields}: ShopRecord<'loan'>): Book {
  const {state, charges} = openAccount(fields);
  return {state, charges, scheme: fields.scheme ?? DEFAULT_SCHEME, movements: [], refunded: new Set()};
}

/** An imported loan that had already ended. A released one was paid in full, in the books that it came from. */
function closeAsBrought(book: Book, loanId: string, standing: 'released' | 'forfeited' | 'sold', date: Day) {
  const {state} = book;
  const {principal} = state;
  if (standing === 'released') {
    state.closing = {recordId: loanId, principal: 0, interest: 0};
    state.interestPaidUntil = laterOf(state.interestPaidUntil, date);
    post(book, loanId, 'release', {date, recovered: principal, opened: -1});
  } else {
    state.closing = {recordId: loanId, principal, interest: interestDueOn(state, date)};
    fix(book, date);
    post(book, loanId, 'forfeit', {date, forfeited: principal, opened: -1});
  }
  Object.assign(state, nothingOwed(), {standing, closedOn: date, lastEventOn: date});
}

export function openBook(loan: ShopRecord<'loan'>, upTo?: Day): Book {
  const {id, fields} = loan;
  const book = blankBook(loan);
  const {state} = book;
  const isNew = !fields.isOldEntry && fields.importBatchId === null && fields.broughtForward === null;
  if (!isNew) {
    post(book, id, 'broughtIn', {broughtIn: state.principal, opened: 1});
  }
  const closed = fields.broughtForward?.closed;
  if (closed && closed.on <= (upTo ?? closed.on)) {
    closeAsBrought(book, id, closed.as, laterOf(closed.on, state.startDate));
  }

  const paidOutOn = isNew ? state.startDate : fields.payoutDate;
  if (paidOutOn !== null && fields.importBatchId === null) {
    const {principal, advance, fee} = payoutOf(fields);
    const date = earlierOf(paidOutOn, fields.countsOn ?? paidOutOn);
    const method = fields.payoutMethod;
    post(book, id, 'payout', {date, method, amount: -principal, lent: isNew ? principal : 0, opened: Number(isNew)});
    if (advance > 0) {
      post(book, id, 'advance', {date, method, amount: advance, interest: advance});
    }
    if (fee > 0) {
      post(book, id, 'fee', {date, method, amount: fee, fees: fee});
    }
  }
  return book;
}

/** The book of a loan that was never made. */
export function voidBook(loan: ShopRecord<'loan'>, closedOn: Day): Book {
  const book = blankBook(loan);
  return {...book, charges: [], state: {...book.state, standing: 'void', closedOn, ...nothingOwed()}};
}

export const nothingOwed = () => ({principal: 0, carried: 0, comingSteps: []});
