import {randomUUID} from 'node:crypto';
import {LIMITS} from '@core/records';
import {closeDay} from '@/features/cash/actions';
import {daySummaryDocument} from '@/features/cash/daySummary';
import {ledgerDay} from '@/store';
import {missingFrom} from '../support/pdf';
import {openPaperShop} from './shop';

const COMING = 'advance fee payment sale void manual transfer'.split(' ');
const GOING = 'payout topUp saleCosts refund void manual transfer'.split(' ');
const FLOW = {cameIn: 12_34_567_89, wentOut: 98_765_43};

let shop: Awaited<ReturnType<typeof openPaperShop>>;
beforeAll(async () => {
  shop = await openPaperShop();
});
afterAll(() => shop.close());

test.each(['en', 'hi'])('the busiest day, with the longest reason, is summed up on one page in %s', async language => {
  const pieces = Array.from({length: 30}, (_, index) => ({value: (index + 1) * 100, count: 1000}));
  const reason = '<b>Short</b>'.padEnd(LIMITS.paragraph, ' wrong change');
  await shop.configure({receiptHeader: '12 Market Road\nOpen 9 to 7'});
  await closeDay(shop.shift, randomUUID(), {pieces, loose: 50, reason});
  const figures = {
    ...(await ledgerDay(shop.db, shop.shift.branchId, '2027-06-15')),
    closing: 4_65_100_50,
    cashFlows: [
      ...COMING.map(kind => ({kind, ...FLOW, wentOut: 0})),
      ...GOING.map(kind => ({kind, ...FLOW, cameIn: 0})),
    ],
    otherMethods: ['bank', 'card'].map(method => ({method, ...FLOW})),
  };

  const {pages, text} = await shop.pdfOf(daySummaryDocument(await shop.stationery(language), figures));
  expect(missingFrom(text, ['₹4,65,000.50', '₹100.00', '₹30 × 1,000', '<b>Short</b>', '₹12,34,567.89'])).toEqual([]);
  expect(pages).toHaveLength(1);
});
