// A year of work in two branches, through the real actions.
import {addDays} from '@core/dates';
import {figuresOn} from '@core/loans';
import {EXTRAS, METHODS} from '@core/records';
import {sellGoods} from '@/features/auctions/actions';
import {saveBranch} from '@/features/branches/actions';
import {closeDay, receiveCash, sendCash} from '@/features/cash/actions';
import {saveCustomer} from '@/features/customers/actions';
import {releaseItem, topUpLoan, voidEntry, voidLoan, waiveInterest} from '@/features/events/actions';
import {addEntry, correctEntry, removeEntry} from '@/features/ledger/actions';
import {forfeitLoan, INTEREST_CHOICES, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {refundCredit} from '@/features/sync/actions';
import {perform, Refusal} from '@/session';
import {dayBalance, loanFile, loanSummary, transfersInTransit} from '@/store';
import type {Dice} from '../simulation/dice';

export const FIRST_DAY = '2027-01-01';
export const LAST_DAY = '2027-12-31';

export async function workRandomYear(
  shop,
  dice: Dice,
  atNight: (day: string, branchIds: string[]) => Promise<unknown>,
) {
  const {owner, db} = shop;
  const run = (action, shift, input) => action(shift, dice.uuid(), input);
  await run(perform, owner, work => work.editSettings({extras: [...EXTRAS], graceDays: dice.between(0, 7)}));
  const market = await run(saveBranch, owner, {
    name: 'Market Road',
    code: 'MKT',
    timeZone: 'UTC',
    openingCashFirstDay: 50_00_000_00,
  });
  const branchIds = [shop.branchId, market];
  const shifts = [
    ...branchIds.map(id => shop.shiftOn(shop.device, owner.staffId, id)),
    {...(await shop.hire()), approvedBy: owner.staffId},
    {...(await shop.hire({name: 'Bina Roy', branchId: market})), approvedBy: owner.staffId},
  ];
  const [customerIds, loanIds, entryIds] = [[], [], []];
  const method = () => dice.pick(METHODS);
  const reason = 'A reason';

  async function lend(shift, day) {
    if (customerIds.length === 0 || dice.chance(0.3)) {
      customerIds.push(
        await run(saveCustomer, shift, {
          id: dice.uuid(),
          name: `Customer ${customerIds.length}`,
          phone: `${9000000000 + customerIds.length}`,
        }),
      );
    }
    const [id, principal] = [dice.uuid(), dice.between(1000_00, 90_000_00)];
    const items = Array.from({length: dice.between(1, 3)}, () => ({description: 'Ring', appraisedValue: principal}));
    const startDate = dice.chance(0.15) ? addDays(day, -dice.between(1, 120)) : day;
    const terms = {termMonths: dice.between(1, 3), ratePct: dice.pick([2, 1.5, 2.75]), fee: dice.pick([0, 50_00])};
    await run(createLoan, shift, {
      id,
      customerId: dice.pick(customerIds),
      principal,
      items,
      startDate,
      payoutMethod: method(),
      ...terms,
    });
    return loanIds.push(id);
  }
  const onLoan =
    (action, inputFor, suits = ({standing}) => ['open', 'paid'].includes(standing)) =>
    async (shift, day) => {
      for (let tries = 0; tries < 30 && loanIds.length > 0; tries++) {
        const {id, branchId, state} = await loanSummary(db, dice.pick(loanIds));
        if (branchId === shift.branchId && suits(state)) {
          const input = inputFor({...state, ...figuresOn(state, day), ...(await loanFile(db, id))});
          return input && run(action, shift, {loanId: id, method: method(), reason, ...input});
        }
      }
    };
  const someDay = day => (dice.chance(0.2) ? addDays(day, -dice.between(1, 20)) : day);

  const moves = {
    lend: {weight: 10, make: lend},
    pay: {
      weight: 9,
      make: onLoan(takePayment, ({settlement}) => ({
        amount: dice.chance(0.1) ? settlement : dice.between(1, Math.ceil(settlement / 8)),
      })),
    },
    renew: {weight: 3, make: onLoan(renewLoan, () => ({interest: dice.pick(INTEREST_CHOICES)}))},
    release: {weight: 3, make: onLoan(releaseLoan, () => ({}))},
    releaseItem: {weight: 1, make: onLoan(releaseItem, ({items}) => ({itemId: dice.pick(items).id}))},
    topUp: {
      weight: 2,
      make: onLoan(topUpLoan, () => ({amount: dice.between(100_00, 900_00), netInterest: dice.chance(0.3)})),
    },
    waive: {weight: 1, make: onLoan(waiveInterest, ({interestDue}) => ({amount: dice.between(1, interestDue)}))},
    forfeit: {weight: 3, make: onLoan(forfeitLoan, () => ({}))},
    sell: {
      weight: 2,
      make: onLoan(
        sellGoods,
        ({closing}) => ({amount: dice.between(200_00, closing.principal * 3), costs: 100_00}),
        ({standing}) => standing === 'forfeited',
      ),
    },
    refund: {
      weight: 3,
      make: onLoan(
        refundCredit,
        ({credits}) => ({targetId: credits[0].recordId, agreed: credits[0].amount}),
        ({credits}) => credits.length > 0,
      ),
    },
    voidEntry: {
      weight: 3,
      make: onLoan(
        voidEntry,
        ({events}) => events.length > 0 && {eventId: dice.pick(events).id},
        () => true,
      ),
    },
    voidLoan: {weight: 1, make: onLoan(voidLoan, () => ({}))},
    enter: {
      weight: 4,
      async make(shift, day) {
        const [direction, entryKind] = dice.pick([
          ['out', 'expense'],
          ['out', 'drawings'],
          ['out', 'bankDeposit'],
          ['out', 'other'],
          ['in', 'capital'],
          ['in', 'other'],
        ]);
        const id = dice.uuid();
        await run(addEntry, shift, {
          id,
          direction,
          entryKind,
          reason,
          amount: dice.between(1, 5000_00),
          method: method(),
          date: someDay(day),
        });
        return entryIds.push(id);
      },
    },
    correct: {
      weight: 1,
      make: shift =>
        entryIds.length > 0 &&
        run(dice.pick([correctEntry, removeEntry]), shift, {
          entryId: dice.pick(entryIds),
          amount: dice.between(1, 900_00),
        }),
    },
    transfer: {
      weight: 1,
      async make(shift) {
        const [waiting] = await transfersInTransit(db, shift.branchId);
        const toBranchId = branchIds.find(id => id !== shift.branchId);
        return waiting
          ? run(receiveCash, shift, {transferId: waiting.id})
          : run(sendCash, shift, {toBranchId, amount: dice.between(1, 9000_00)});
      },
    },
    decideSurplus: {
      weight: 1,
      make: () =>
        run(perform, owner, work => work.editSettings({surplusTo: dice.pick(['customer', 'customer', 'shop'])})),
    },
    count: {
      weight: 2,
      async make(shift, day) {
        const {closing} = await dayBalance(db, shift.branchId, day);
        return run(closeDay, shift, {loose: closing + dice.between(-200_00, 200_00), reason});
      },
    },
  };

  const made = new Set<string>();
  for (let day = FIRST_DAY; day <= LAST_DAY; day = addDays(day, 1)) {
    shop.goTo(day);
    for (let left = dice.between(0, 4); left > 0; left--) {
      const name = dice.row(moves);
      try {
        if (await moves[name].make(dice.pick(shifts), day)) {
          made.add(name);
        }
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
      }
    }
    await atNight(day, branchIds);
  }
  return {branchIds, loanIds, neverMade: Object.keys(moves).filter(name => !made.has(name))};
}
