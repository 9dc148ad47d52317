import type {Day} from '@core/dates';
import {storeQuery} from '../query';
import type {Db} from '../tables';
import {dayBalance} from './cash';
import {countCustomers} from './customers';
import {openLoanTotals} from './loans';

export const homeFigures = storeQuery(
  'homeFigures',
  [...openLoanTotals.reads, ...dayBalance.reads, 'customers'],
  async (db: Db, branchId: string, today: Day, graceDays: number) => {
    const [drawer, customers, loans] = await Promise.all([
      dayBalance(db, branchId, today),
      countCustomers(db),
      openLoanTotals(db, [branchId], today, graceDays),
    ]);
    return {drawer, customers, loans};
  },
);
