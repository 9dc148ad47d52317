import type {Day} from '../dates';
import type {Money} from '../money';
import type {SchemeTerms} from '../records';
import type {Column} from './columns';
import type {Cell, Refusal} from './sheet';

/** What the reader takes from the shop where the file is silent. */
export interface ShopDefaults {
  today: Day;
  country: string;
  ratePct: number;
  termMonths: number;
  /** The description of an item that has none. */
  unnamedItem: string;
}

/** Worded under `moving.problems`. */
export const PROBLEM_CODES = [
  'required',
  'notANumber',
  'ambiguousNumber',
  'negative',
  'notPositive',
  'notWhole',
  'tooManyDecimals',
  'tooSmall',
  'tooLarge',
  'tooLong',
  'unknownUnit',
  'unknownWord',
  'unknownStatus',
  'badDate',
  'futureDate',
  'beforeStart',
  'badPhone',
  'roundedPhone',
  'lostLetters',
  'formulaError',
  'extraCells',
  'moreThanLent',
  'openButClosed',
  'disagrees',
  'openTwice',
  'tooManyItems',
  'heldWithLoan',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

export interface Problem {
  /** Counted from 1, as a spreadsheet shows it. */
  row: number;
  /** The file's own heading; empty when the whole row is meant. */
  column: string;
  code: ProblemCode;
  value: string;
  otherRow?: number;
}

/** Questions are worded under `moving.questions`, and choices under `moving.choices`. */
export const CHOICES = {
  dateOrder: ['dayFirst', 'monthFirst'],
  swappedDates: ['asShown', 'swapBack'],
  decimalMark: ['point', 'comma'],
  ratePeriod: ['monthly', 'yearly'],
  rateScale: ['percent', 'fraction'],
  noRate: ['usualRate'],
  repeatedAmount: ['wholeLoan', 'perItem'],
} as const;
export type QuestionCode = keyof typeof CHOICES;
export type Choice<Code extends QuestionCode = QuestionCode> = (typeof CHOICES)[Code][number];

export interface Question {
  /** Its key in `Answers`. */
  id: `${QuestionCode}:${Column}`;
  code: QuestionCode;
  choices: readonly Choice[];
  /** A cell that shows the doubt. */
  row: number;
  column: string;
  value: string;
}

/** An answer under a question's code serves every column that raises it. */
export type Answers = Partial<Record<Question['id'] | QuestionCode, Choice>>;

export interface Person {
  customerNo: string;
  name: string;
  phone: string;
  contactPhone: string;
  relativeName: string;
  address: string;
  place: string;
  idType: string;
  idNumber: string;
}

export interface RegisterCustomer extends Omit<Person, 'customerNo'> {
  key: string;
  /** Has no phone of their own. */
  incomplete: boolean;
}

export interface RegisterItem {
  description: string;
  category: string;
  /** Where the file gives none, the item's part of the principal. */
  appraisedValue: Money;
  weightG: number | null;
  stoneWeightG: number | null;
  purity: string | null;
  metal: 'gold' | 'silver' | null;
  brand: string;
  model: string;
  serial: string;
}

export interface RegisterLoan {
  /** The same however the file is saved or sorted, and in a file of corrected rows. */
  key: string;
  customerKey: string;
  rows: number[];
  oldNo: string;
  /** As the file names it; empty where it names none. */
  branch: string;
  startDate: Day;
  principal: Money;
  /** Monthly. */
  ratePct: number;
  termMonths: number;
  splitMode: 'value' | 'equal';
  interestPaidUntil: Day | null;
  scheme: SchemeTerms | null;
  broughtForward: {
    principal: Money | null;
    dueDate: Day | null;
    fixedOn: Day | null;
    carried: Money;
    renewedOn: Day | null;
  };
  closed: {as: 'released' | 'forfeited' | 'sold'; on: Day | null} | null;
  packetNo: string;
  keptAt: string;
  items: RegisterItem[];
}

export interface Register {
  kind: 'customers' | 'loans';
  customers: RegisterCustomer[];
  loans: RegisterLoan[];
  problems: Problem[];
  /** Each row held back, to be saved under the same headings, corrected and read again. */
  problemRows: {row: number; cells: Cell[]}[];
  /** Every row of the sheet is counted under exactly one of these. */
  rowCounts: Record<'read' | 'problem' | 'heading' | 'blank' | 'totals' | 'void', number>;
  unusedHeadings: string[];
}

export type Reading = {register: Register} | {questions: Question[]} | {refusal: Refusal};
