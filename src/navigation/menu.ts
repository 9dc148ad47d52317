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
  {route: 'Loans', label: 'navigation.loans', icon: 'ring'},
  {route: 'NewLoan', label: 'navigation.newLoan', icon: 'plus-circle-outline'},
  {route: 'OldLoan', label: 'navigation.oldLoan', icon: 'book-clock-outline'},
  {route: 'Calculator', label: 'pledge.calculator.title', icon: 'calculator-variant-outline'},
];

const books: MenuRow[] = [
  {route: 'Payments', label: 'navigation.payments', icon: 'receipt-text-outline'},
  {route: 'Ledger', label: 'navigation.ledger', icon: 'book-open-outline'},
  {route: 'Reports', label: 'navigation.reports', icon: 'chart-box-outline', permission: 'reports'},
  {route: 'Notices', label: 'paper.notices.title', icon: 'email-alert-outline', extra: 'auctions'},
  {route: 'Forfeits', label: 'auctions.forfeit.title', icon: 'gavel', permission: 'forfeit', extra: 'auctions'},
  {route: 'Stock', label: 'auctions.stock.title', icon: 'package-variant-closed', extra: 'auctions'},
];

const shop: MenuRow[] = [
  {route: 'Staff', label: 'navigation.staff', icon: 'badge-account-outline', permission: 'manageStaff'},
  {route: 'Branches', label: 'navigation.branches', icon: 'storefront-outline', permission: 'manageBranches'},
  {route: 'MetalRates', label: 'schemes.metal.title', icon: 'gold', permission: 'manageSettings', extra: 'valuation'},
  {route: 'Schemes', label: 'schemes.title', icon: 'percent-outline', permission: 'manageSettings', extra: 'schemes'},
  {route: 'Sync', label: 'sync.title', icon: 'sync'},
  {route: 'Settings', label: 'navigation.settings', icon: 'cog-outline'},
];

export const menu: {title: TextKey; rows: MenuRow[]}[] = [
  {title: 'navigation.counter', rows: counter},
  {title: 'navigation.books', rows: books},
  {title: 'navigation.shop', rows: shop},
];
