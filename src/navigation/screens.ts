import type {ComponentType} from 'react';
import {HomeScreen} from '@/features/home/screens/HomeScreen';
import {LoanScreen} from '@/features/loans/screens/LoanScreen';
import {LoansScreen} from '@/features/loans/screens/LoansScreen';
import {ReleaseScreen} from '@/features/loans/screens/ReleaseScreen';
import {RenewScreen} from '@/features/loans/screens/RenewScreen';
import {TakePaymentSheet} from '@/features/loans/screens/TakePaymentSheet';
import type {RouteName, ScreenProps} from './routes';

type Screens = {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};

export const pages = {
  Home: HomeScreen,

  Loans: LoansScreen,
  Loan: LoanScreen,
  Release: ReleaseScreen,
  Renew: RenewScreen,
} satisfies Screens;

/** These slide over the page that opened them. */
export const sheets = {
  TakePayment: TakePaymentSheet,
} satisfies Screens;
