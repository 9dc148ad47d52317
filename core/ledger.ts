// What loans do to the shop's books. The ledger and every report are plain sums of these.
import type {Day} from './dates';
import type {Money} from './money';
import type {Method} from './records';

export const MOVEMENT_FIGURES = [
  // Interest collected, which is the shop's revenue.
  'interest',
  'fees',
  'waived',
  // New loans and top-ups.
  'lent',
  // The principal of old and imported loans.
  'broughtIn',
  'recovered',
  // The principal that was out when a loan was forfeited, or released without being settled.
  'forfeited',
  'closedShort',
  // A sale's surplus that the shop keeps, or its shortfall.
  'saleResult',
  // The interest that was owing on sold goods, which a sale's result is counted after.
  'saleInterest',
  // The change in what the customer is owed.
  'owed',
  // The change in the count of open loans. One that is paid stays open until its goods leave.
  'opened',
] as const;
type MovementFigure = (typeof MOVEMENT_FIGURES)[number];
type MovementFigures = Record<MovementFigure, number>;

export type MovementKind =
  | 'payout'
  | 'advance'
  | 'fee'
  | 'broughtIn'
  | 'payment'
  | 'waiver'
  | 'topUp'
  | 'release'
  | 'forfeit'
  | 'sale'
  | 'saleCosts'
  | 'refund'
  | 'void';

export interface Movement extends MovementFigures {
  /** The loan or event that caused it. One record can cause several. */
  recordId: string;
  date: Day;
  kind: MovementKind;
  /** Null when no money moves. */
  method: Method | null;
  /** Positive into the shop, negative out of it. */
  amount: Money;
}

export const figuresFrom = (value: (figure: MovementFigure) => number) =>
  Object.fromEntries(MOVEMENT_FIGURES.map(figure => [figure, value(figure)])) as MovementFigures;

export const NO_FIGURES: Readonly<MovementFigures> = figuresFrom(() => 0);

export const totalOf = (movements: readonly MovementFigures[]) =>
  figuresFrom(figure => movements.reduce((total, movement) => total + movement[figure], 0));

/** How far these figures move the principal that is out. Summed from the beginning, it is the principal out. */
export const principalChange = ({lent, broughtIn, recovered, forfeited, closedShort}: MovementFigures): Money =>
  lent + broughtIn - recovered - forfeited - closedShort;
