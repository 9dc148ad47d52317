import type {Translate} from '@/i18n';
import type {Format} from '@/lib/format';
import {periodName, type Period} from '../periods';
import {cashBook} from './cashBook';
import {exceptions} from './exceptions';
import {incomeAndExpenses} from './income';
import {metalHeld, nearValue} from './metal';
import {ageing, outstanding} from './outstanding';
import {pledgeRegister, policeList} from './pledges';
import {sideBySide} from './sideBySide';

export const BOOKS = {
  pledgeRegister,
  policeList,
  outstanding,
  incomeAndExpenses,
  cashBook,
  ageing,
  nearValue,
  metalHeld,
  sideBySide,
  exceptions,
};
export type BookName = keyof typeof BOOKS;

export const isBookName = (name: string): name is BookName => Object.keys(BOOKS).includes(name);

export function bookCover({t, format}: {t: Translate; format: Format}, name: BookName, period: Period, where: string) {
  const {asks} = BOOKS[name];
  const when = asks === 'range' || asks === 'year' ? periodName(format, period) : t('reports.asOn', {day: period.to});
  return {title: t(`books.${name}.title`), when, where};
}
