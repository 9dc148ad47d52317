import type {Extra, Permission} from '@core/records';
import type {TextKey} from '@/i18n';
import type {IconName} from '@/ui';
import type {pages} from './screens';

export interface MenuRow {
  route: keyof typeof pages;
  label: TextKey;
  icon: IconName;
  permission?: Permission;
  extra?: Extra;
}

const counter: MenuRow[] = [
  {route: 'Home', label: 'navigation.home', icon: 'home-outline'},
  {route: 'Customers', label: 'navigation.customers', icon: 'account-multiple-outline'},
];

const books: MenuRow[] = [
  {route: 'Notices', label: 'paper.notices.title', icon: 'email-alert-outline', extra: 'auctions'},
];

const shop: MenuRow[] = [];

export const menu: {title: TextKey; rows: MenuRow[]}[] = [
  {title: 'navigation.counter', rows: counter},
  {title: 'navigation.books', rows: books},
  {title: 'navigation.shop', rows: shop},
];
