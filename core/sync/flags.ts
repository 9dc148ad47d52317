// What the counter would bar, or could not have known. The action is kept, and the owner is shown why.
import {sum} from '../money/exact';
import {ruleOf, type Flag, type RecordType} from '../records';
import {textOf, type KnownChange} from './actions';
import {holdersOf, type Hearing} from './hearing';
import {lookups, type Shelf} from './shelf';

export const BLOCKED_BY_HOLD: readonly RecordType[] = ['release', 'itemRelease', 'forfeit', 'sale'];
const NOT_IN_LEDGER: readonly RecordType[] = ['dayClose', 'renewal', 'waiver', 'release', 'itemRelease'];

/** The day in whose ledger a record that moves money stands. */
export function ledgerDayOf(change: KnownChange) {
  if (change.type === 'loan') {
    const broughtIn = change.fields.isOldEntry || change.fields.importBatchId;
    return textOf(change, broughtIn ? 'payoutDate' : 'startDate');
  }
  return NOT_IN_LEDGER.includes(change.type) ? null : textOf(change, 'date');
}

const letsGoodsGo = ({type, fields}: KnownChange) =>
  BLOCKED_BY_HOLD.includes(type) || (type === 'void' && fields.targetId === fields.loanId);

function isOnHold({shelf, changes}: Hearing, loanId: string) {
  const events = [...shelf.find(lookups.holds(loanId)), ...changes];
  const against = (type: RecordType, id: string) =>
    events.filter(event => event.type === type && textOf(event, 'targetId') === id);
  const stands = ({id}: {id: string}) => against('void', id).length === 0;
  return shelf
    .find(lookups.holds(loanId))
    .some(event => event.type === 'hold' && stands(event) && !against('holdLift', event.id).some(stands));
}

function isClosed(shelf: Shelf, branchId: string | undefined, change: KnownChange | undefined) {
  const day = change && ruleOf(change.type).movesValue && ledgerDayOf(change);
  return Boolean(day && shelf.find<'dayClose'>(lookups.closes(day)).some(close => close.fields.branchId === branchId));
}

/** An imported loan stands as the old books had it. */
function isOverValue({changes}: Hearing, loan: KnownChange) {
  const items = changes.filter(({type, fields}) => type === 'item' && fields.loanId === loan.id);
  const value = sum(items.map(({fields}) => Number(fields.appraisedValue)));
  return !loan.fields.importBatchId && Number(loan.fields.principal) > value;
}

export function circumstancesOf(hearing: Hearing, change: KnownChange): Flag[] {
  const {shelf} = hearing;
  const [branchId] = holdersOf(hearing, change);
  const flags: (Flag | false)[] = [
    change.type === 'loan' && isOverValue(hearing, change) && 'overValue',
    letsGoodsGo(change) && isOnHold(hearing, textOf(change, 'loanId') ?? '') && 'onHold',
    (isClosed(shelf, branchId, change) || isClosed(shelf, branchId, shelf.current(change.id)?.change)) && 'afterClose',
  ];
  return flags.filter(flag => flag !== false);
}
