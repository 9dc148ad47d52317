import {randomUUID as uuid} from 'node:crypto';
import {figuresOn} from '@core/loans';
import {saveCustomer} from '@/features/customers/actions';
import {releaseLoan} from '@/features/loans/actions';
import {createLoan, type NewLoan} from '@/features/pledge/actions';
import {loanWithOldNo, pledgeWithSerial} from '@/features/pledge/queries';
import {saveScheme, setRateCap} from '@/features/schemes/actions';
import {NeedsApproval, perform, workOnLoan} from '@/session';
import {dayBalance, loanFile, loanSummary} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();
const chain = {description: 'Gold chain', appraisedValue: 15_000_00};

async function counter(settings = {}) {
  const shop = await openShop({day: '2027-01-10', openingCash: 50_000_00, settings});
  const customerId = uuid();
  await saveCustomer(shop.owner, uuid(), {id: customerId, name: 'Ravi Menon', phone: '9000000001'});
  return {
    ...shop,
    async lend(input: Partial<NewLoan> = {}, shift = shop.owner, actionId = uuid()) {
      const id = uuid();
      await createLoan(shift, actionId, {id, customerId, principal: 10_000_00, items: [chain], ...input});
      return (await loanSummary(shop.db, id))!;
    },
    async scheme(fields = {}, id: string = uuid()) {
      await saveScheme(shop.owner, uuid(), {id, name: 'Gold', ratePct: 2, termMonths: 6, ...fields});
      return id;
    },
    drawer: async (day = '2027-01-10') => (await dayBalance(shop.db, shop.branchId, day)).closing,
  };
}

describe('a new loan', () => {
  test('takes the usual terms, pays out of the drawer once, and is numbered by the server', async () => {
    const {lend, drawer, owner, device, db} = await counter();
    const actionId = uuid();
    const loan = await lend({}, owner, actionId);
    await lend({}, owner, actionId);
    expect(loan.state).toMatchObject({ratePct: 2, startDate: '2027-01-10', dueDate: '2027-04-10'});
    expect(await drawer()).toBe(40_000_00);
    await device.sync();
    expect((await loanSummary(db, loan.id))?.number).toBe('MAIN-00001');
  });

  test('paid by bank leaves the drawer alone, and keeps its packet', async () => {
    const {lend, drawer} = await counter();
    const loan = await lend({payoutMethod: 'bank', packet: {packetNo: ' 17 ', place: 'Shelf B'}});
    expect(loan).toMatchObject({packetNo: '17', place: 'Shelf B'});
    expect(await drawer()).toBe(50_000_00);
  });

  test('that is impossible is refused at its field, and uses up no number', async () => {
    const {lend, drawer} = await counter({rateCapPct: 3});
    const refused: [Partial<NewLoan>, string | undefined][] = [
      [{principal: 15_000_01}, 'principal'],
      [{principal: 0}, 'principal'],
      [{principal: NaN}, 'principal'],
      [{fee: 10_000_00}, 'principal'],
      [{ratePct: 3.5}, 'ratePct'],
      [{termMonths: 121}, 'termMonths'],
      [{startDate: '2027-01-11'}, 'startDate'],
      [{startDate: '2026-02-30'}, 'startDate'],
      [{startDate: '2026-12-01', interestPaidUntil: '2026-11-30'}, 'interestPaidUntil'],
      [{startDate: '2026-12-01', interestPaidUntil: '2027-01-11'}, 'interestPaidUntil'],
      [{customerId: uuid()}, 'customerId'],
      [{schemeId: uuid()}, 'schemeId'],
      [{items: []}, undefined],
      [{items: Array(101).fill(chain)}, undefined],
      [{items: [chain, {...chain, description: ' '}]}, 'items.1.description'],
      [{items: [{...chain, weightG: 5, stoneWeightG: 5}]}, 'items.0.stoneWeightG'],
    ];
    for (const [input, field] of refused) {
      await expect(lend(input)).rejects.toMatchObject({name: 'Refusal', field});
    }
    expect(await drawer()).toBe(50_000_00);
    expect((await lend({principal: 15_000_00})).number).toMatch(/^MAIN-00001-/);
  });

  test("beyond a person's rights waits for the owner's approval", async () => {
    const {lend, hire, owner, db} = await counter();
    const clerk = await hire({lendingLimit: 10_000_00, permissions: {changeRate: false, backdate: false}});
    await lend({}, clerk);
    for (const input of [{principal: 10_000_01}, {ratePct: 1}, {startDate: '2027-01-09'}]) {
      await expect(lend(input, clerk)).rejects.toBeInstanceOf(NeedsApproval);
      const loan = await lend(input, {...clerk, approvedBy: owner.staffId});
      expect((await loanFile(db, loan.id))?.loan.approvedBy).toBe(owner.staffId);
    }
  });

  test('shows its serial as in pledge, however it is typed, until it is released', async () => {
    const {lend, db, branchId, owner} = await counter();
    const loan = await lend({items: [{...chain, serial: 'SN-0042 a'}]});
    expect((await pledgeWithSerial(db, 'sn0042A', [branchId]))?.id).toBe(loan.id);
    expect(await pledgeWithSerial(db, '', [branchId])).toBeNull();
    await releaseLoan(owner, uuid(), {loanId: loan.id, method: 'cash'});
    expect(await pledgeWithSerial(db, 'sn0042A', [branchId])).toBeNull();
  });
});

describe('an old loan', () => {
  test('from before the ledger moves no cash, keeps its rate, and owes from its paid-up day', async () => {
    const {lend, drawer, db, branchId} = await counter({rateCapPct: 2});
    const loan = await lend({startDate: '2026-10-12', interestPaidUntil: '2026-12-11', ratePct: 3, oldNo: 'B/017'});
    expect(figuresOn(loan.state, '2027-01-10').interestDue).toBe(300_00);
    expect(await drawer()).toBe(50_000_00);
    expect((await loanWithOldNo(db, 'b 17', branchId))?.id).toBe(loan.id);
    expect(await loanWithOldNo(db, '1', branchId)).toBeNull();
  });

  test('within the ledger pays out on its own day for the owner, and today for staff', async () => {
    const {lend, drawer, goTo, hire} = await counter();
    goTo('2027-01-20');
    await lend({startDate: '2027-01-15'});
    await lend({startDate: '2027-01-15', principal: 1_000_00}, await hire());
    expect([await drawer('2027-01-15'), await drawer('2027-01-20')]).toEqual([40_000_00, 39_000_00]);
  });

  test('that corrects a voided one leaves past days as they were', async () => {
    const {lend, drawer, goTo, owner} = await counter();
    const {id} = await lend();
    goTo('2027-01-12');
    await perform(owner, uuid(), async work =>
      (await workOnLoan(work, id)).add('void', {targetId: id, reason: 'Wrong rate'}),
    );
    await lend({startDate: '2027-01-10', ratePct: 1.5, copyOfLoanId: id});
    expect([await drawer('2027-01-10'), await drawer('2027-01-12')]).toEqual([40_000_00, 40_000_00]);
  });
});

describe('a scheme', () => {
  test('keeps its advance and fee from the payout, and a later edit touches no loan', async () => {
    const {lend, drawer, scheme, db} = await counter();
    const schemeId = await scheme({feeAmount: 30_00, feePct: 0.2, terms: {firstMonthInAdvance: true}});
    const loan = await lend({schemeId});
    expect(await drawer()).toBe(50_000_00 - 9_750_00);
    await scheme({ratePct: 5, active: false, terms: {}}, schemeId);
    expect((await loanSummary(db, loan.id))?.state).toEqual(loan.state);
    await expect(lend({schemeId})).rejects.toMatchObject({field: 'schemeId'});
  });

  test('gives a larger loan its own rate, which needs no right to change rates', async () => {
    const {lend, scheme, hire} = await counter();
    const schemeId = await scheme({rateBands: [{from: 10_000_00, ratePct: 1.5}]});
    const clerk = await hire({permissions: {changeRate: false}});
    expect((await lend({schemeId}, clerk)).state.ratePct).toBe(1.5);
    expect((await lend({schemeId, principal: 9_999_99}, clerk)).state.ratePct).toBe(2);
  });

  test('cannot repeat a name, a size or a step, nor disagree with the rate cap', async () => {
    const {scheme, owner} = await counter({rateCapPct: 3});
    await scheme({ratePct: 3});
    const band = {from: 100, ratePct: 1};
    const refused = {
      name: {name: 'GOLD'},
      'rateBands.1.from': {rateBands: [band, band]},
      'terms.rateSteps.1.afterDays': {terms: {rateSteps: [{ratePct: 2.5}, {ratePct: 3}]}},
      'terms.rateSteps.0.ratePct': {terms: {rateSteps: [{ratePct: 3.5}]}},
    };
    for (const [field, fields] of Object.entries(refused)) {
      await expect(scheme({name: 'Silver', ...fields})).rejects.toMatchObject({field});
    }
    await expect(setRateCap(owner, uuid(), {rateCapPct: 2.5})).rejects.toThrow('capBelowScheme');
    await expect(setRateCap(owner, uuid(), {rateCapPct: 1})).rejects.toThrow('capBelowUsual');
  });
});
