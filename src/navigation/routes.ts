// Features meet here: one opens another's screen or sheet by its name, and never imports it.
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Day} from '@core/dates';
import type {Language} from '@core/records';
import type {WordingKind} from '@/documents/wording';
import type {Method} from '@core/records';

type OfLoan = {loanId: string};
type OfCustomer = {customerId: string};

/** What was typed in the calculator. */
type Quotation = {
  quoted?: {principal: string; ratePct: string | null; termMonths: string | null; schemeId: string};
  weighed?: {goods: 'gold' | 'silver' | 'other'; weightG: string; stoneWeightG: string; purity: string};
};

export type LoanFilter = 'open' | 'overdue' | 'dueSoon' | 'paid' | 'released' | 'forfeited' | 'void' | 'all';

export type Routes = {
  Home: undefined;
  Due: undefined;
  Remind: OfLoan;
  Alerts: undefined;

  Search: undefined;
  Customers: undefined;
  Customer: OfCustomer;
  /** `thenLend` goes on to a loan form after saving. `typed` is a search that found nobody. */
  CustomerForm: {customerId?: string; thenLend?: true | 'OldLoan'; typed?: string} | undefined;

  Loans: {filter?: LoanFilter; withInterest?: boolean} | undefined;
  Loan: OfLoan;
  TakePayment: OfLoan;
  Release: OfLoan & {method?: Method};
  Renew: OfLoan;

  TopUp: OfLoan;
  Waiver: OfLoan;
  ReleaseItem: OfLoan;
  PaySeveral: OfCustomer;
  VoidEntry: OfLoan & {eventId: string};
  VoidLoan: OfLoan;
  CorrectItem: OfLoan & {itemId: string};
  Packet: OfLoan;
  LostTicket: OfLoan;
  Hold: OfLoan;
  LiftHold: OfLoan & {holdId: string};
  RecordNotice: OfLoan;
  Forfeits: undefined;
  Stock: undefined;
  Sale: OfLoan;

  NewLoan: ({customerId?: string; copyOfLoanId?: string} & Quotation) | undefined;
  OldLoan: {customerId?: string} | undefined;
  Calculator: undefined;
  Schemes: undefined;
  SchemeForm: {schemeId: string} | undefined;
  MetalRates: undefined;

  Receipt: {actionId: string};
  PacketLabel: OfLoan;
  Statement: OfCustomer;
  Scan: undefined;
  Notices: undefined;
  NoticeLetters: {kind: 'overdue' | 'auction'; lastDay: Day; loanIds: string[]};
  Printer: undefined;
  TicketSettings: undefined;
  Wording: undefined;
  WordingEditor: {kind: WordingKind; language: Language};

  Payments: undefined;
  Ledger: {day?: Day} | undefined;
  NewEntry: {day?: Day} | undefined;
  LedgerEntry: {entryId: string};
  DayClose: {day: Day};
  DaySummary: {day: Day};
  Transfers: undefined;
  SendCash: undefined;

  Reports: undefined;
  Book: {name: string};
  SafeAudit: undefined;
  SafeAuditReport: {auditId: string};

  Staff: undefined;
  StaffMember: {staffId: string};
  StaffForm: {staffId: string} | undefined;
  Branches: undefined;
  BranchForm: {branchId: string} | undefined;
  Settings: undefined;
  Extras: undefined;
  SettingList: {name: 'categories' | 'expenseHeads' | 'denominations'};
  Import: undefined;
  Export: undefined;
  DeleteBusiness: undefined;
  Devices: undefined;
  PairDevice: undefined;
  Activity: {loanId?: string; customerId?: string; staffId?: string} | undefined;

  Sync: undefined;
  NeedsAttention: undefined;
  Refund: OfLoan & {targetId: string};
  MergeCustomers: OfCustomer & {otherId: string};
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export const useRoutes = () => useNavigation<Navigation>();
