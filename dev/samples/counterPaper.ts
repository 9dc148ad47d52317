import {addDays} from '@core/dates';
import {RECEIPT_SIZES, stationeryFor} from '@/documents';
import {MOST_NOTICES} from '@/features/paper/actions';
import {dealingDocument, ticketPhotoKeys} from '@/features/paper/documents/dealing';
import {labelDocument} from '@/features/paper/documents/label';
import {noticesDocument} from '@/features/paper/documents/notices';
import {statementDocument} from '@/features/paper/documents/statement';
import {testPageDocument} from '@/features/paper/documents/testPage';
import {accountOf, addresseesOf, noticeCandidates} from '@/features/paper/queries';
import {dealingOf} from '@/parts/paper/queries';
import type {Shift} from '@/session';
import {overdueBefore} from '@/store';
import {addAwkwardCases} from './awkward';
import {sampleOrder, type Sample, type SampleList} from './sample';

function found<Value>(value: Value | null | undefined) {
  if (!value) {
    throw new Error('The demo shop lacks a record that a sample is made from.');
  }
  return value;
}

async function receiptSample(owner: Shift, name: string, actionId: string, usDisclosure = false): Promise<Sample> {
  const dealing = found(await dealingOf(owner.shop.store.db, actionId, [owner.branchId]));
  const photoKeys = ticketPhotoKeys(dealing);
  const order = await sampleOrder(owner, name.endsWith('hindi') ? 'hi' : 'en', photoKeys);
  const settings = usDisclosure
    ? ({...order.settings, usDisclosure, currency: '$', grouping: 'western'} as const)
    : order.settings;
  return {
    name,
    document: dealingDocument(stationeryFor({...order, settings}), dealing, name.endsWith('duplicate')),
    forms: RECEIPT_SIZES,
  };
}

export const counterSamples: SampleList = async (owner, today) => {
  const {branchId} = owner;
  const {db} = owner.shop.store;
  const payment = await db
    .selectFrom('movements')
    .select('actionId')
    .where('branchId', '=', branchId)
    .where('kind', '=', 'payment')
    .where('recovered', '=', 0)
    .orderBy('date', 'desc')
    .executeTakeFirstOrThrow();
  const file = found((await dealingOf(db, payment.actionId, [branchId]))?.files[0]);
  const account = found(await accountOf(db, file.loan.fields.customerId, [branchId]));
  const paper = stationeryFor(await sampleOrder(owner));

  const actions = {
    ticket: file.loan.actionId,
    payment: payment.actionId,
    'payment-duplicate': payment.actionId,
    ...(await addAwkwardCases(owner, today)),
  };
  return [
    ...(await Promise.all(Object.entries(actions).map(([name, actionId]) => receiptSample(owner, name, actionId)))),
    await receiptSample(owner, 'ticket-us-disclosure', file.loan.actionId, true),
    {name: 'packet', document: labelDocument(paper, file, account.customer.fields.name), forms: ['label']},
    {name: 'statement', document: statementDocument(paper, account, today), forms: ['a4', 'xlsx']},
    {name: 'test-page', document: testPageDocument(paper, 'roll58'), forms: ['roll58']},
  ];
};

export const noticeSamples: SampleList = async (owner, today) => {
  const {db} = owner.shop.store;
  const order = await sampleOrder(owner);
  const batch = async (kind: 'overdue' | 'auction'): Promise<Sample> => {
    const due = {kind, dueBefore: overdueBefore(today, order.settings.graceDays)};
    const loans = await noticeCandidates(
      db,
      {...due, branchId: owner.branchId, withoutNotice: false},
      {offset: 0, limit: MOST_NOTICES},
    );
    const addressees = await addresseesOf(
      db,
      loans.map(loan => loan.id),
      due,
    );
    return {
      name: `${kind}-notices`,
      document: noticesDocument(order, {kind, today, lastDay: addDays(today, 14)}, addressees),
      forms: ['a4'],
    };
  };
  return [await batch('overdue'), await batch('auction')];
};
