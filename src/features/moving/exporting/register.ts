// The loan register, in the columns that the reader takes in again.
import type {Day} from '@core/dates';
import {figuresOn, type LoanState} from '@core/loans';
import {loanNumber} from '@core/numbers';
import type {Fields, ShopRecord} from '@core/records';
import {writeRateSteps, type Column} from '@core/register';
import {day, grams, money, percent, type Cell} from '@/documents/model';
import {t} from '@/i18n';
import type {LoanFile} from '@/store';

const ITEM_DETAILS = [
  'category',
  'metal',
  'weight',
  'stoneWeight',
  'purity',
  'value',
  'brand',
  'model',
  'serial',
] as const;
export const ITEM_COLUMNS = ['description', ...ITEM_DETAILS] as const;

const READ_BACK = [
  'oldNo',
  'branch',
  'startDate',
  'name',
  'customerNo',
  'phone',
  'description',
  'principal',
  'principalOwed',
  'rate',
  'dueDate',
  'paidUntil',
  'status',
  'closedOn',
  'termMonths',
  'splitMode',
  'counting',
  'blockDays',
  'minimumDays',
  'firstMonthInAdvance',
  'rateSteps',
  'roundDownTo',
  'renewedOn',
  'fixedOn',
  'carried',
  ...ITEM_DETAILS,
  'packetNo',
  'keptAt',
  'contactPhone',
  'relativeName',
  'address',
  'place',
  'idType',
  'idNumber',
] as const satisfies Column[];

export type Cells = Partial<Record<Column, Cell>>;

export const columnTitles = (columns: readonly Column[]) => columns.map(column => t(`moving.columns.${column}`));
export const registerTitles = () => [
  ...columnTitles(READ_BACK),
  t('moving.sheet.interestDue'),
  t('moving.sheet.earlierNo'),
];

export const customerCells = ({id, fields}: ShopRecord<'customer'>): Cells => {
  const {name, phone, contactPhone, relativeName, address, place, idType, idNumber} = fields;
  // The number keeps apart namesakes who have no phone.
  return {customerNo: id.slice(0, 13), name, phone, contactPhone, relativeName, address, place, idType, idNumber};
};

export function itemCells(item: Fields<'item'>): Cells {
  const {description, category, metal, purity, brand, model, serial} = item;
  const figures = {
    weight: grams(item.weightG),
    stoneWeight: grams(item.stoneWeightG),
    value: money(item.appraisedValue),
  };
  return {description, category, metal, purity, brand, model, serial, ...figures};
}

export interface RegisterEntry {
  file: Pick<LoanFile, 'loan' | 'items' | 'packet'>;
  state: LoanState;
  customer: ShopRecord<'customer'> | undefined;
  branch: string;
}

function loanCells({file: {loan, packet}, state}: RegisterEntry): Cells {
  const {principal, termMonths, splitMode, scheme} = loan.fields;
  const isOpen = state.closedOn === null;
  return {
    principal: money(principal),
    principalOwed: money(state.principal),
    // Steps are counted again from the last renewal, so the rate is the one before any step.
    rate: percent(state.agreedRatePct),
    termMonths,
    splitMode,
    dueDate: day(state.dueDate),
    paidUntil: day(state.interestPaidUntil),
    closedOn: day(state.closedOn),
    renewedOn: day(state.renewedOn),
    fixedOn: day(state.fixedOn),
    carried: money(isOpen ? state.carried : (state.closing?.interest ?? 0)),
    packetNo: packet?.fields.packetNo,
    keptAt: packet?.fields.place,
    ...(scheme && {
      ...scheme,
      firstMonthInAdvance: t(scheme.firstMonthInAdvance ? 'common.yes' : 'common.no'),
      rateSteps: writeRateSteps(scheme.rateSteps),
    }),
  };
}

/** A row for each item that did not go back early. Amounts stand on the first alone, so that a column can be summed. */
export function registerRows(entry: RegisterEntry, today: Day, graceDays: number): Cell[][] {
  const {file, state, customer, branch} = entry;
  const {oldNo} = file.loan.fields;
  const {status, interestDue} = figuresOn(state, today, graceDays);
  const held = file.items.filter(({id}) => !state.releasedItemIds.includes(id));
  const onEveryRow: Cells = {oldNo: loanNumber(file.loan), branch, startDate: day(state.startDate)};
  const onFirstRow: Cells[] = [
    customer ? customerCells(customer) : {},
    loanCells(entry),
    {status: t(`loans.status.${status}`)},
  ];
  const [first = {}, ...further] = (held.length > 0 ? held : file.items).map(({fields}) => itemCells(fields));
  const inOrder = (...parts: Cells[]) =>
    READ_BACK.map(column => parts.find(cells => column in cells)?.[column] ?? null);
  return [
    [...inOrder(first, ...onFirstRow, onEveryRow), money(interestDue), oldNo],
    ...further.map(item => inOrder(item, onEveryRow)),
  ];
}
