import {randomUUID} from 'node:crypto';
import {denominationsOf} from '@core/denominations';
import {stationeryFor} from '@/documents';
import {closeDay} from '@/features/cash/actions';
import {daySummaryDocument} from '@/features/cash/daySummary';
import {ledgerDay} from '@/store';
import {sampleOrder, type SampleList} from './sample';

const SHORT_BY = 120_00;

export const dayCloseSamples: SampleList = async (owner, today) => {
  const read = () => ledgerDay(owner.shop.store.db, owner.branchId, today);
  const orders = {'day-summary': await sampleOrder(owner), 'day-summary-hindi': await sampleOrder(owner, 'hi')};
  let left = Math.max(0, (await read()).closing - SHORT_BY);
  const pieces = denominationsOf(orders['day-summary'].settings).map(value => {
    const count = Math.floor(left / value);
    left -= count * value;
    return {value, count};
  });
  await closeDay(owner, randomUUID(), {pieces, loose: left, reason: 'Wrong change given at noon'});

  const figures = await read();
  return Object.entries(orders).flatMap(([name, order]) => {
    const document = daySummaryDocument(stationeryFor(order), figures);
    return document ? [{name, document, forms: ['a4'] as const}] : [];
  });
};
