import {sum} from '@core/money';
import {isRecordType, ruleOf, type Change} from '@core/records';
import {anyOf} from '../bulk';
import type {Db} from '../tables';
import {loanIdOf} from '../versions';

/** An action in brief: what kind it was, whom and what it concerns, and who did it when. */
export interface Outline extends Pick<Change, 'type' | 'id' | 'actionId' | 'staffId' | 'updatedAt' | 'deleted'> {
  /** The customer, or whatever else names the record. */
  name: string;
  amount: number | null;
  movesValue: boolean;
  loan: {id: string; number: string} | null;
  branchId: string | null;
  date: string | null;
}

// A release or a renewal says more about its action than the payment that comes with it.
const MOST_TELLING = ['loan', 'release', 'itemRelease', 'renewal', 'topUp', 'sale', 'payment', 'business'];

const textIn = (value: unknown) => (typeof value === 'string' ? value : null);
const amountIn = ({fields}: Change) => [fields.amount, fields.principal].find(value => typeof value === 'number');
const loanIdIn = (change: Change) => loanIdOf(change) ?? '';

/** Of the first kind of record that has one. A payment by two methods, or over several loans, is added up. */
function amountOf(changes: Change[]) {
  const told = changes.find(change => amountIn(change) !== undefined);
  return told ? sum(changes.map(change => (change.type === told.type && amountIn(change)) || 0)) : null;
}

/** Reads the loans that these changes name, and gives a function that outlines any one action among them. */
export async function outlining(db: Db, changes: Change[]) {
  const rows = await db
    .selectFrom('loans')
    .leftJoin('customers', 'customers.id', 'loans.customerId')
    .select(['loans.id', 'number', 'name', 'branchId'])
    .where('loans.id', 'in', anyOf(changes.map(loanIdIn)))
    .execute();
  const loans = new Map(rows.map(row => [row.id, row]));

  return (action: [Change, ...Change[]]): Outline => {
    const [main = action[0], ...rest] = MOST_TELLING.flatMap(type => action.filter(change => change.type === type));
    const {type, id, actionId, staffId, updatedAt, deleted, fields} = main;
    const loan = loans.get(loanIdIn(main)) ?? null;
    const name = loan?.name ?? textIn(fields.name ?? fields.reason) ?? '';
    const amount = amountOf([main, ...rest]);
    const movesValue = action.some(change => isRecordType(change.type) && ruleOf(change.type).movesValue);
    return {
      type,
      id,
      actionId,
      staffId,
      updatedAt,
      deleted,
      name,
      amount,
      movesValue,
      loan,
      branchId: loan?.branchId ?? textIn(fields.branchId),
      date: textIn(fields.countsOn ?? fields.date),
    };
  };
}
