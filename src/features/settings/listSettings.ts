import {denominationsOf} from '@core/denominations';
import type {Fields} from '@core/records';
import {categoriesOf} from '@/lib/categories';
import {expenseHeadsOf} from '@/lib/expenseHeads';
import type {Routes} from '@/navigation/routes';

export type ListName = Routes['SettingList']['name'];
/** A name, or the value of a note or coin. */
export type Entry = string | number;

const LISTS = {categories: categoriesOf, expenseHeads: expenseHeadsOf, denominations: denominationsOf};

export const entriesOf = (name: ListName, settings: Fields<'business'>): Entry[] => LISTS[name](settings);
