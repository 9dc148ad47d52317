import type {RouteName} from '@/navigation/routes';

/**
 * A tap names its control in English, with `*` for whatever is filled in, or by a name or number that it shows.
 * A pair types into a field.
 */
export type Move = string | [field: string, text: string];

/** The route that must be showing after the moves. Each stop starts where the one before it ended. */
export type Stop = [route: RouteName, ...moves: Move[]];

const MENU = 'Open menu';
const MORE = 'More actions';
const SEARCH = 'Search name, phone, ID or loan no.';
const CUSTOMER = 'Anitha Raman';

/** Each walk starts on Home, as the demo shop's owner. */
export const WALKS: Record<string, Stop[]> = {
  home: [
    ['Home'],
    ['Alerts', 'Alerts'],
    ['Due', 'Back', 'See all'],
    ['Remind', 'Remind *'],
    ['Scan', 'Close', 'Back', 'Scan'],
    ['Search', 'Back', SEARCH],
    ['Search', ['Search', 'Raman']],
    ['Home', 'Back', MENU],
  ],
  customers: [
    ['Customers', MENU, 'Customers'],
    ['CustomerForm', 'Add customer'],
    ['Customer', 'Back', CUSTOMER],
    ['Statement', MORE, 'Statement'],
    ['PaySeveral', 'Back', MORE, 'Pay several loans', ['Amount', '3000']],
  ],
  lending: [
    ['Calculator', 'Quote', ['Principal', '25000']],
    ['OldLoan', 'Back', MENU, 'Add old loan'],
    ['NewLoan', 'Back', 'New loan'],
    [
      'NewLoan',
      ['Name, phone or ID number', CUSTOMER],
      CUSTOMER,
      ['Description', 'Gold chain'],
      ['Appraised value', '60000'],
    ],
    ['NewLoan', 'Next', ['Principal', '40000']],
  ],
  loans: [
    ['Loans', MENU, 'Loans'],
    ['Loan', 'Overdue', 'MAIN-'],
    ['Loan', 'Interest'],
    ['Loan', 'History'],
    ['TakePayment', 'Overview', 'Take payment', ['Amount', '5000']],
    ['Release', 'Close', 'Release'],
    ['Renew', 'Back', 'Renew'],
    ['Loan', 'Back', MORE],
    ['Receipt', 'Pawn ticket'],
    ['PacketLabel', 'Back', MORE, 'Packet label'],
  ],
  loanEvents: [
    ['Loan', SEARCH, ['Search', CUSTOMER], CUSTOMER, 'MAIN-00041'],
    ['TopUp', MORE, 'Top up'],
    ['Waiver', 'Close', MORE, 'Waive interest'],
    ['ReleaseItem', 'Close', MORE, 'Release one item'],
    ['CorrectItem', 'Back', 'Correct *'],
    ['Packet', 'Close', MORE, 'Change packet or place'],
    ['LostTicket', 'Close', MORE, 'Ticket lost'],
    ['VoidEntry', 'Close', MORE, 'Void the last entry'],
    ['VoidLoan', 'Close', MORE, 'Void this loan'],
    ['Hold', 'Close', MORE, 'Police or court hold'],
    ['LiftHold', ['Case or order number', 'CR 88'], 'Place the hold', 'Lift the hold'],
    ['Loan', ['Reason', 'Case closed'], 'Lift the hold'],
  ],
  cash: [
    ['Payments', MENU, 'Payments'],
    ['Receipt', 'MAIN-R'],
    ['Ledger', 'Back', MENU, 'Ledger'],
    ['NewEntry', 'Add entry'],
    ['Transfers', 'Back', 'Transfers'],
    ['SendCash', 'Send cash'],
    ['DayClose', 'Close', 'Back', 'Close the day'],
    ['LedgerEntry', 'Back', 'Packets and printer rolls'],
    ['DaySummary', 'Back', 'Previous day', 'Day closed'],
  ],
  auctions: [
    ['Notices', MENU, 'Notices', 'Choose all'],
    ['NoticeLetters', 'Write * notices'],
    ['Forfeits', 'Back', MENU, 'Forfeit loans'],
    ['Stock', MENU, 'Forfeited stock'],
    ['Sale', 'MAIN-', 'Record the sale', ['Sale price', '90000']],
    ['RecordNotice', 'Back', 'Back', MENU, 'Loans', 'Overdue', 'MAIN-', MORE, 'Record a notice'],
  ],
  reports: [
    ['Reports', MENU, 'Reports'],
    ['Reports', 'Books'],
    ['Book', 'Ageing'],
    ['Book', 'Back', 'Pledge register'],
    ['SafeAudit', 'Back', 'Safe audit'],
    ['SafeAudit', 'Tick', 'MAIN-'],
    ['SafeAuditReport', 'Finish audit', 'Save audit'],
  ],
  people: [
    ['Staff', MENU, 'Staff'],
    ['StaffMember', 'Arjun Pillai'],
    ['StaffForm', 'Edit'],
    ['Branches', 'Back', 'Back', MENU, 'Branches'],
    ['BranchForm', 'Market Road'],
  ],
  settings: [
    ['Settings', MENU, 'Settings'],
    ['Settings', 'Default rate'],
    ['Extras', 'Close', 'Extras'],
    ['Devices', 'Back', 'Devices'],
    ['PairDevice', 'Pair a phone'],
    ['Activity', 'Back', 'Back', 'Activity'],
    ['SettingList', 'Back', 'Categories'],
    ['TicketSettings', 'Back', 'Pawn ticket'],
    ['Wording', 'Back', 'Messages and notices'],
    ['WordingEditor', 'Auction notice'],
    ['Printer', 'Back', 'Back', 'Printer and paper'],
    ['Import', 'Back', 'Import a register'],
    ['Export', 'Back', 'Export everything'],
    ['DeleteBusiness', 'Back', 'Delete the business'],
  ],
  rates: [
    ['MetalRates', MENU, 'Metal rates'],
    ['Schemes', 'Back', MENU, 'Schemes'],
    ['SchemeForm', 'New scheme'],
  ],
  sync: [
    ['Sync', MENU, 'Sync'],
    ['NeedsAttention', 'Needs attention'],
    ['Refund', 'Refund *'],
    ['MergeCustomers', 'Close', 'Merge'],
  ],
};
