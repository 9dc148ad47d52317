// A shop with one customer, for tests of what happens to loans.
import {randomUUID as newId} from 'node:crypto';
import {figuresOn} from '@core/loans';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {loanSummary, recordsOfAction, totalsBetween} from '@/store';
import {day} from './histories';
import {testShops} from './shop';

/** Everything that a refused action must leave as it was. */
export const contentsOf = db =>
  Promise.all(['records', 'outbox', 'counters'].map(table => db.selectFrom(table).selectAll().execute()));

/** Call once at the top of a test file. */
export function testCounters() {
  const openShop = testShops();
  return async function openCounter(settings = {}) {
    const shop = await openShop({settings});
    let age = 0;
    const act = (action, input, shift = shop.owner) => action(shift, newId(), {method: 'cash', ...input});
    const customerId = await saveCustomer(shop.owner, newId(), {name: 'Ravi Menon', phone: '9000000001'});
    const stateOf = async (loanId: string) => (await loanSummary(shop.db, loanId)).state;

    return Object.assign(shop, {
      customerId,
      act,
      stateOf,
      /** Moves to this many days after the first. */
      onDay: (days: number) => shop.goTo(day((age = days))),
      /** At 2% for 3 months, on items of these values. */
      async lend(principal = 10_000_00, values = [2 * principal], terms = {}) {
        const id = newId();
        const items = values.map((appraisedValue, index) => ({description: `Item ${index + 1}`, appraisedValue}));
        await act(createLoan, {id, customerId, principal, items, ...terms});
        return id;
      },
      figuresOf: async (loanId: string) => figuresOn(await stateOf(loanId), day(age)),
      totals: (from = age, to = age) => totalsBetween(shop.db, [shop.branchId], day(from), day(to)),
      /** Names an event of an action, as a void wants it. */
      async entryOf(actionId: string, type?: string) {
        const {id, fields} = (await recordsOfAction(shop.db, actionId)).find(record => !type || record.type === type);
        return {loanId: fields.loanId, eventId: id, reason: 'Slip'};
      },
      /** Gives the last part of the refusal's key, once it has seen that nothing changed and that it has words. */
      async refusalOf(action, input, shift = shop.owner) {
        const before = await contentsOf(shop.db);
        const error = await act(action, input, shift).catch(thrown => thrown);
        expect(await contentsOf(shop.db)).toEqual(before);
        expect(error.text).toMatch(/^[^{]+ [^{]+$/);
        return error.key.split('.').at(-1);
      },
    });
  };
}
