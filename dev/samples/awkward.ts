// Cases that strain a layout, added to the demo shop.
import {randomUUID} from 'node:crypto';
import {addMonths, type Day} from '@core/dates';
import {billFor, itemReleaseBill, renewedDueDate, settlementBill} from '@core/loans';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {perform, workOnLoan, type LoanWork, type Shift} from '@/session';

const LONG_NAMED = {
  name: 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekharan Iyer',
  relativeName: 'கோபாலகிருஷ்ணன் சொக்கலிங்கம்',
  phone: '9000009901',
  address: 'Flat 12-B, Sri Lakshmi Venkateswara Residency, behind the old municipal water tank, Fourth Cross Street',
  idType: 'Driving licence',
  idNumber: 'XX00 20270001234',
};
const IN_HINDI = {
  name: 'श्रीमती किरण त्रिपाठी',
  phone: '9000009902',
  address: '14, सर्राफ़ा बाज़ार',
  language: 'hi',
} as const;
const CASH = {method: 'cash'} as const;

/** Gives the id of each action, by the name of its sample. */
export async function addAwkwardCases(owner: Shift, today: Day): Promise<Record<string, string>> {
  await perform(owner, randomUUID(), work => work.editSettings({noticeDays: 0}));
  const [long, hindi] = [
    await saveCustomer(owner, randomUUID(), LONG_NAMED),
    await saveCustomer(owner, randomUUID(), IN_HINDI),
  ];

  async function lend(customerId: string, description: string, count: number) {
    const id = randomUUID();
    const items = Array.from({length: count}, () => ({
      description,
      category: 'Gold',
      weightG: 12.345,
      purity: '22K',
      appraisedValue: 80_000_00,
    }));
    const terms = {id, customerId, items, principal: 50_000_00 * count, startDate: addMonths(today, -5), termMonths: 3};
    return {id, actionId: await createLoan(owner, randomUUID(), terms)};
  }
  const deal = (loans: {id: string}[], step: (loan: LoanWork) => Promise<unknown>) =>
    perform(owner, randomUUID(), async work => {
      for (const {id} of loans) {
        await step(await workOnLoan(work, id));
      }
    });

  const many = await lend(long, 'Temple necklace with red stones, "Lakshmi" pendant & a <bent> clasp', 30);
  const [lapsed, single] = [await lend(long, 'Bangle', 2), await lend(long, 'Ring', 1)];
  const inHindi = await lend(hindi, 'सोने का मंगलसूत्र', 1);
  await deal([lapsed], loan => loan.add('forfeit', {}));

  return {
    'ticket-30-items': many.actionId,
    'ticket-hindi': inHindi.actionId,
    'payment-hindi': await deal([inHindi], loan => loan.take(1_000_00, CASH)),
    'payment-two-loans': await deal([single, many], loan =>
      loan.take(2_000_00, {...CASH, second: {method: 'bank', amount: 500_00}}),
    ),
    waiver: await deal([single], loan => loan.add('waiver', {amount: 250_00, reason: 'Old customer'})),
    renewal: await deal([single], async loan => {
      await loan.settle(billFor(loan.state, loan.day), CASH);
      await loan.add('renewal', {dueDate: renewedDueDate(loan.state, loan.day)});
    }),
    'top-up': await deal([single], loan => loan.add('topUp', {amount: 5_000_00})),
    release: await deal([single], async loan => {
      await loan.settle(settlementBill(loan.state, loan.day), CASH);
      await loan.add('release', {collectedBy: LONG_NAMED.relativeName});
    }),
    'item-release': await deal([many], async loan => {
      const itemId = loan.history.items[0]?.id ?? '';
      await loan.settle(itemReleaseBill(loan.history, loan.state, loan.day, itemId), CASH);
      await loan.add('itemRelease', {itemId});
    }),
    sale: await deal([lapsed], loan =>
      loan.add('sale', {
        targetId: loan.state.closing?.recordId ?? '',
        amount: 150_000_00,
        costs: 500_00,
        buyer: 'Anil Traders',
      }),
    ),
    refund: await deal([lapsed], loan =>
      loan.add('refund', {targetId: loan.state.sale?.recordId ?? '', amount: loan.state.owedToCustomer}),
    ),
  };
}
