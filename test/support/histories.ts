// Loan histories for the rules in core/, written without a store.
import fc from 'fast-check';
import {addDays} from '@core/dates';
import {COUNTINGS, METHODS, recordRules} from '@core/records';

const START = '2027-01-01';
export const day = (count: number) => addDays(START, count);

const idOf = (count: number) => `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`;
export const LOAN = idOf(0);
export const eventId = (index: number) => idOf(index + 1);
export const itemId = (index: number) => idOf(index + 9000);

function record(type, id, given) {
  const at = `${START}T00:00:00.000Z`;
  const fields = recordRules[type].schema.parse({
    ...{loanId: LOAN, branchId: LOAN, customerId: LOAN, provisionalNo: 'MAIN-1', madeAt: at, paidAt: at},
    ...{splitMode: 'value', method: 'cash', reason: 'Slip', description: 'Ring', category: 'Gold'},
    ...{authority: 'police', reference: 'Case 7', kind: 'overdue', channel: 'sms'},
    ...given,
  });
  return {type, id, fields, actionId: id, staffId: LOAN, updatedAt: at};
}

/** 10,000 at 2% for three months, unless `terms` say otherwise. An event is [type, day or its number, fields]. */
export function history(terms = {}, events = [], values = [2_000_000]) {
  return {
    loan: record('loan', LOAN, {principal: 1_000_000, ratePct: 2, startDate: START, termMonths: 3, ...terms}),
    items: values.map((appraisedValue, position) => record('item', itemId(position), {appraisedValue, position})),
    events: events.map(([type, on, fields], index) =>
      record(type, eventId(index), {date: typeof on === 'number' ? day(on) : on, ...fields}),
    ),
  };
}

const amount = fc.oneof(...[500, 2_000_000, 999_999_999_999].map(max => fc.integer({min: 1, max})));
const ratePct = fc.oneof(
  fc.constantFrom(0, 1.5, 2, 100),
  fc.nat(100_000).map(units => units / 10_000),
);
const someDay = fc.integer({min: -5, max: 400}).map(day);
const method = fc.constantFrom(...METHODS);
const targetId = fc.integer({min: -1, max: 11}).map(eventId);

const anyTerms = fc.record({
  principal: amount,
  ratePct,
  termMonths: fc.integer({min: 1, max: 12}),
  splitMode: fc.constantFrom('value', 'equal'),
  fee: fc.constantFrom(0, 5000),
  payoutMethod: method,
  isOldEntry: fc.boolean(),
  interestPaidUntil: fc.oneof(fc.constant(null), fc.constant(null), someDay),
  scheme: fc.option(
    fc.record({
      counting: fc.constantFrom(...COUNTINGS),
      blockDays: fc.constantFrom(7, 15, 30),
      minimumDays: fc.constantFrom(0, 7, 45),
      firstMonthInAdvance: fc.boolean(),
      roundDownTo: fc.constantFrom(0, 1, 10),
      rateSteps: fc.array(fc.record({afterDays: fc.option(fc.integer({min: 1, max: 300})), ratePct}), {maxLength: 2}),
    }),
  ),
});

const eventOf = (type, fields = {}) => fc.tuple(fc.constant(type), someDay, fc.record(fields));
const running = fc.oneof(
  {arbitrary: eventOf('payment', {amount, method}), weight: 4},
  eventOf('waiver', {amount}),
  eventOf('topUp', {amount, method}),
  eventOf('renewal', {dueDate: someDay, ratePct: fc.option(ratePct)}),
  eventOf('itemRelease', {itemId: fc.integer({min: 1, max: 3}).map(itemId)}),
);
const closing = fc.oneof(
  eventOf('release'),
  eventOf('forfeit'),
  eventOf('sale', {targetId, amount, method, costs: fc.nat(900), surplusTo: fc.constantFrom('customer', 'shop')}),
  eventOf('refund', {targetId, amount, method}),
);
const unvoided = fc.oneof({arbitrary: running, weight: 3}, closing);

const historyOf = event =>
  fc
    .tuple(anyTerms, fc.array(event, {maxLength: 12, size: 'max'}), fc.array(amount, {minLength: 1, maxLength: 5}))
    .map(parts => history(...parts));

/** These obey no counter's conditions, as if every event came from another offline phone. */
export const runningHistory = historyOf(running);
export const historyWithoutVoids = historyOf(unvoided);
export const anyHistory = historyOf(fc.oneof({arbitrary: unvoided, weight: 4}, eventOf('void', {targetId})));
