// Cases that strain a layout, added to the demo shop.
import {randomUUID} from 'node:crypto';
import {addMonths, type Day} from '@core/dates';
import {sellGoods} from '@/features/auctions/actions';
import {saveCustomer} from '@/features/customers/actions';
import {paySeveralLoans, releaseItem, topUpLoan, waiveInterest} from '@/features/events/actions/money';
import {forfeitLoan, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {refundCredit} from '@/features/sync/actions';
import {perform, type Shift} from '@/session';
import {loanFile, loanSummary} from '@/store';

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
  const {db} = owner.shop.store;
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

  async function refund(loanId: string) {
    const credit = (await loanSummary(db, loanId))?.state.credits[0];
    return refundCredit(owner, randomUUID(), {
      ...CASH,
      loanId,
      targetId: credit?.recordId ?? '',
      agreed: credit?.amount ?? 0,
    });
  }

  const many = await lend(long, 'Temple necklace with red stones, "Lakshmi" pendant & a <bent> clasp', 30);
  const [lapsed, single] = [await lend(long, 'Bangle', 2), await lend(long, 'Ring', 1)];
  const inHindi = await lend(hindi, 'सोने का मंगलसूत्र', 1);
  await forfeitLoan(owner, randomUUID(), {loanId: lapsed.id});
  const itemId = (await loanFile(db, many.id))?.items[0]?.id ?? '';
  const onSingle = {...CASH, loanId: single.id};

  return {
    'ticket-30-items': many.actionId,
    'ticket-hindi': inHindi.actionId,
    'payment-hindi': await takePayment(owner, randomUUID(), {...CASH, loanId: inHindi.id, amount: 1_000_00}),
    'payment-two-loans': await paySeveralLoans(owner, randomUUID(), {
      ...CASH,
      second: {method: 'bank', amount: 1_000_00},
      customerId: long,
      parts: [single, many].map(({id}) => ({loanId: id, amount: 2_000_00})),
    }),
    waiver: await waiveInterest(owner, randomUUID(), {loanId: single.id, amount: 250_00, reason: 'Old customer'}),
    renewal: await renewLoan(owner, randomUUID(), {...onSingle, interest: 'pay'}),
    'top-up': await topUpLoan(owner, randomUUID(), {...onSingle, amount: 5_000_00}),
    release: await releaseLoan(owner, randomUUID(), {...onSingle, collectedBy: LONG_NAMED.relativeName}),
    'item-release': await releaseItem(owner, randomUUID(), {...CASH, loanId: many.id, itemId}),
    sale: await sellGoods(owner, randomUUID(), {
      ...CASH,
      loanId: lapsed.id,
      amount: 150_000_00,
      costs: 500_00,
      buyer: 'Anil Traders',
    }),
    refund: await refund(lapsed.id),
  };
}
