// Where a loan stands by all that the server holds, which may be more than the sending phone knew.
import {eventsInForce, replayLoan} from '../loans';
import {sum} from '../money/exact';
import {isEventType, type EventType, type LoanEvent, type ShopRecord} from '../records';
import {textOf} from './actions';
import {named, type Hearing} from './hearing';
import {lookups, type Shelf} from './shelf';

const storedEvents = (shelf: Shelf, {id}: ShopRecord<'loan'>) =>
  [lookups.events(id), lookups.holds(id)].flatMap(lookup => shelf.find<EventType>(lookup));

function loansWithNew(hearing: Hearing, type: EventType) {
  const ids = hearing.changes.filter(change => change.type === type).map(change => textOf(change, 'loanId'));
  return [...new Set(ids)].flatMap(id => named(hearing, 'loan', id) ?? []);
}

/** The most that is out on a loan which this action tops up. Interest that is lent to pay itself adds no debt. */
export function toppedUpTo(hearing: Hearing) {
  const principals = loansWithNew(hearing, 'topUp').map(loan => {
    const added = hearing.changes.filter(one => isEventType(one.type) && one.fields.loanId === loan.id) as LoanEvent[];
    const total = (type: 'topUp' | 'payment') => sum(added.map(one => (one.type === type ? one.fields.amount : 0)));
    const events = eventsInForce({loan, events: [...storedEvents(hearing.shelf, loan), ...added]});
    return total('topUp') > total('payment') ? replayLoan({loan, events}).state.principal : 0;
  });
  return Math.max(0, ...principals);
}

export const voidsOnClosedLoan = (hearing: Hearing) =>
  loansWithNew(hearing, 'void').some(
    loan =>
      loan.fields.broughtForward?.closed ||
      eventsInForce({loan, events: storedEvents(hearing.shelf, loan)}).some(
        ({type}) => type === 'release' || type === 'forfeit',
      ),
  );
