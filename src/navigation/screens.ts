import type {ComponentType} from 'react';
import {ActivityScreen} from '@/features/activity/screens/ActivityScreen';
import {AlertsScreen} from '@/features/alerts/screens/AlertsScreen';
import {ForfeitsScreen} from '@/features/auctions/screens/ForfeitsScreen';
import {RecordNoticeSheet} from '@/features/auctions/screens/RecordNoticeSheet';
import {SaleScreen} from '@/features/auctions/screens/SaleScreen';
import {StockScreen} from '@/features/auctions/screens/StockScreen';
import {BranchFormScreen} from '@/features/branches/screens/BranchFormScreen';
import {BranchesScreen} from '@/features/branches/screens/BranchesScreen';
import {DayCloseScreen} from '@/features/cash/screens/DayCloseScreen';
import {DaySummaryScreen} from '@/features/cash/screens/DaySummaryScreen';
import {SendCashSheet} from '@/features/cash/screens/SendCashSheet';
import {TransfersScreen} from '@/features/cash/screens/TransfersScreen';
import {CustomerFormScreen} from '@/features/customers/screens/CustomerFormScreen';
import {CustomerScreen} from '@/features/customers/screens/CustomerScreen';
import {CustomersScreen} from '@/features/customers/screens/CustomersScreen';
import {DevicesScreen} from '@/features/devices/screens/DevicesScreen';
import {PairDeviceScreen} from '@/features/devices/screens/PairDeviceScreen';
import {CorrectItemSheet} from '@/features/events/screens/CorrectItemSheet';
import {HoldSheet} from '@/features/events/screens/HoldSheet';
import {LiftHoldSheet} from '@/features/events/screens/LiftHoldSheet';
import {LostTicketSheet} from '@/features/events/screens/LostTicketSheet';
import {PacketSheet} from '@/features/events/screens/PacketSheet';
import {PaySeveralScreen} from '@/features/events/screens/PaySeveralScreen';
import {ReleaseItemScreen} from '@/features/events/screens/ReleaseItemScreen';
import {TopUpSheet} from '@/features/events/screens/TopUpSheet';
import {VoidEntrySheet} from '@/features/events/screens/VoidEntrySheet';
import {VoidLoanSheet} from '@/features/events/screens/VoidLoanSheet';
import {WaiverSheet} from '@/features/events/screens/WaiverSheet';
import {DueScreen} from '@/features/home/screens/DueScreen';
import {HomeScreen} from '@/features/home/screens/HomeScreen';
import {RemindSheet} from '@/features/home/screens/RemindSheet';
import {LedgerEntryScreen, NewEntryScreen} from '@/features/ledger/screens/EntryScreens';
import {LedgerScreen} from '@/features/ledger/screens/LedgerScreen';
import {LoanScreen} from '@/features/loans/screens/LoanScreen';
import {LoansScreen} from '@/features/loans/screens/LoansScreen';
import {ReleaseScreen} from '@/features/loans/screens/ReleaseScreen';
import {RenewScreen} from '@/features/loans/screens/RenewScreen';
import {TakePaymentSheet} from '@/features/loans/screens/TakePaymentSheet';
import {ExportScreen} from '@/features/moving/screens/ExportScreen';
import {ImportScreen} from '@/features/moving/screens/ImportScreen';
import {NoticeLettersScreen} from '@/features/paper/screens/NoticeLettersScreen';
import {NoticesScreen} from '@/features/paper/screens/NoticesScreen';
import {PacketLabelScreen} from '@/features/paper/screens/PacketLabelScreen';
import {PrinterScreen} from '@/features/paper/screens/PrinterScreen';
import {ReceiptScreen} from '@/features/paper/screens/ReceiptScreen';
import {ScanScreen} from '@/features/paper/screens/ScanScreen';
import {StatementScreen} from '@/features/paper/screens/StatementScreen';
import {TicketSettingsScreen} from '@/features/paper/screens/TicketSettingsScreen';
import {WordingEditorScreen} from '@/features/paper/screens/WordingEditorScreen';
import {WordingScreen} from '@/features/paper/screens/WordingScreen';
import {PaymentsScreen} from '@/features/payments/screens/PaymentsScreen';
import {CalculatorScreen} from '@/features/pledge/screens/CalculatorScreen';
import {LoanFormScreen} from '@/features/pledge/screens/LoanFormScreen';
import {BookScreen} from '@/features/reports/screens/BookScreen';
import {ReportsScreen} from '@/features/reports/screens/ReportsScreen';
import {SafeAuditReportScreen} from '@/features/reports/screens/SafeAuditReportScreen';
import {SafeAuditScreen} from '@/features/reports/screens/SafeAuditScreen';
import {MetalRatesScreen} from '@/features/schemes/screens/MetalRatesScreen';
import {SchemeFormScreen} from '@/features/schemes/screens/SchemeFormScreen';
import {SchemesScreen} from '@/features/schemes/screens/SchemesScreen';
import {SearchScreen} from '@/features/search/screens/SearchScreen';
import {DeleteBusinessScreen} from '@/features/settings/screens/DeleteBusinessScreen';
import {ExtrasScreen} from '@/features/settings/screens/ExtrasScreen';
import {SettingListScreen} from '@/features/settings/screens/SettingListScreen';
import {SettingsScreen} from '@/features/settings/screens/SettingsScreen';
import {StaffFormScreen} from '@/features/staff/screens/StaffFormScreen';
import {StaffMemberScreen} from '@/features/staff/screens/StaffMemberScreen';
import {StaffScreen} from '@/features/staff/screens/StaffScreen';
import {MergeCustomersScreen} from '@/features/sync/screens/MergeCustomersScreen';
import {NeedsAttentionScreen} from '@/features/sync/screens/NeedsAttentionScreen';
import {RefundSheet} from '@/features/sync/screens/RefundSheet';
import {SyncScreen} from '@/features/sync/screens/SyncScreen';
import type {RouteName, ScreenProps} from './routes';

type Screens = {[Name in RouteName]: ComponentType<ScreenProps<Name>>};

export const pages = {
  Home: HomeScreen,
  Due: DueScreen,
  Alerts: AlertsScreen,

  Search: SearchScreen,
  Customers: CustomersScreen,
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,

  NewLoan: LoanFormScreen,
  OldLoan: LoanFormScreen,
  Calculator: CalculatorScreen,
  Schemes: SchemesScreen,
  SchemeForm: SchemeFormScreen,
  MetalRates: MetalRatesScreen,

  Loans: LoansScreen,
  Loan: LoanScreen,
  Release: ReleaseScreen,
  Renew: RenewScreen,
  PaySeveral: PaySeveralScreen,
  ReleaseItem: ReleaseItemScreen,
  Forfeits: ForfeitsScreen,
  Sale: SaleScreen,
  Stock: StockScreen,

  PacketLabel: PacketLabelScreen,
  Printer: PrinterScreen,
  Receipt: ReceiptScreen,
  Scan: ScanScreen,
  Statement: StatementScreen,
  Notices: NoticesScreen,
  NoticeLetters: NoticeLettersScreen,
  TicketSettings: TicketSettingsScreen,
  Wording: WordingScreen,
  WordingEditor: WordingEditorScreen,

  Sync: SyncScreen,
  NeedsAttention: NeedsAttentionScreen,
  MergeCustomers: MergeCustomersScreen,

  Staff: StaffScreen,
  StaffMember: StaffMemberScreen,
  StaffForm: StaffFormScreen,
  Branches: BranchesScreen,
  BranchForm: BranchFormScreen,
  Settings: SettingsScreen,
  Extras: ExtrasScreen,
  SettingList: SettingListScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  DeleteBusiness: DeleteBusinessScreen,
  Devices: DevicesScreen,
  PairDevice: PairDeviceScreen,
  Activity: ActivityScreen,

  Payments: PaymentsScreen,
  Ledger: LedgerScreen,
  NewEntry: NewEntryScreen,
  LedgerEntry: LedgerEntryScreen,
  DayClose: DayCloseScreen,
  DaySummary: DaySummaryScreen,
  Transfers: TransfersScreen,

  Reports: ReportsScreen,
  Book: BookScreen,
  SafeAudit: SafeAuditScreen,
  SafeAuditReport: SafeAuditReportScreen,
} satisfies Partial<Screens>;

/** Every other route. These slide over the page that opened them. */
export const sheets = {
  Remind: RemindSheet,
  TakePayment: TakePaymentSheet,
  CorrectItem: CorrectItemSheet,
  Hold: HoldSheet,
  LiftHold: LiftHoldSheet,
  LostTicket: LostTicketSheet,
  Packet: PacketSheet,
  TopUp: TopUpSheet,
  VoidEntry: VoidEntrySheet,
  VoidLoan: VoidLoanSheet,
  Waiver: WaiverSheet,
  RecordNotice: RecordNoticeSheet,
  SendCash: SendCashSheet,
  Refund: RefundSheet,
} satisfies Omit<Screens, keyof typeof pages>;
