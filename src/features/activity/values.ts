// How each field of each record reads in the log. A new field does not compile until it is listed here.
import {GRANTABLE, type Fields, type RecordType} from '@core/records';
import {schemeInWords} from '@/documents/schemeWords';
import type {Translate} from '@/i18n';
import type {Format} from '@/lib/format';
import {maskId} from '@/lib/maskId';
import {countryOptions, groupingOptions, languageOptions, monthOptions} from '@/parts/shopChoices';

export interface Reader {
  t: Translate;
  format: Format;
  branchName(branchId: string): string;
}

export type FieldName = {[Type in RecordType]: keyof Fields<Type>}[RecordType];
type ValueOf<Name extends FieldName> = NonNullable<
  {[Type in RecordType]: Name extends keyof Fields<Type> ? Fields<Type>[Name] : never}[RecordType]
>;

/** `unseen` says only that the value changed. Null is bookkeeping, or an id that the entry's heading explains. */
export type Wording<Value> = ((value: Value, reader: Reader) => string) | 'unseen' | null;

const text = (value: string | number) => String(value);
const list = (values: string[]) => values.join(', ');
const money = (value: number, {format}: Reader) => format.money(value);
const percent = (value: number, {format}: Reader) => format.percent(value);
const weight = (value: number, {format}: Reader) => format.weight(value);
const day = (value: string, {format}: Reader) => format.day(value);
const days = (count: number, {t}: Reader) => t('settings.days', {count});
const months = (count: number, {t}: Reader) => t('settings.months', {count});
const yesOrNo = (value: boolean, {t}: Reader) => t(value ? 'common.yes' : 'common.no');
const method = (value: ValueOf<'method'>, {t}: Reader) => t(`common.method.${value}`);
const branch = (id: string, {branchName}: Reader) => branchName(id);
const howMany = (values: string[]) => String(values.length);
const word = (
  value: ValueOf<'splitMode' | 'metal' | 'direction' | 'entryKind' | 'authority' | 'channel' | 'state'>,
  {t}: Reader,
) => t(`activity.word.${value}`);
const labelIn = (options: readonly {value: string; label: string}[], value: string) =>
  options.find(option => option.value === value)?.label ?? value;
// The first sentence gives the rate, which has a line of its own.
const terms = (value: ValueOf<'terms'>, {t}: Reader) => schemeInWords(t, 0, value).slice(1).join(' ');

export const WORDINGS: {[Name in FieldName]: Wording<ValueOf<Name>>} = {
  name: text,
  currency: text,
  receiptHeader: text,
  licenceNo: text,
  ticketTerms: text,
  code: text,
  address: text,
  timeZone: text,
  grouping: value => labelIn(groupingOptions, value),
  country: (value, {t}) => labelIn(countryOptions(t), value),
  financialYearStartMonth: (value, {format}) => labelIn(monthOptions(format), String(value)),
  defaultRatePct: percent,
  rateCapPct: percent,
  loanToValuePct: percent,
  defaultTermMonths: months,
  graceDays: days,
  reminderLeadDays: days,
  noticeDays: days,
  extras: (values, {t}) => list(values.map(extra => t(`settings.extra.${extra}`))),
  categories: list,
  expenseHeads: list,
  denominations: (values, {format}) => list(values.map(format.money)),
  surplusTo: (value, {t}) => t(`settings.taker.${value}`),
  cashLimit: money,
  logoKey: 'unseen',
  usDisclosure: yesOrNo,
  wording: texts => Object.values(texts).join('\n'),
  openingCashFirstDay: money,
  firstLedgerDay: day,
  gold: money,
  silver: money,

  branchId: branch,
  role: (value, {t}) => t(`auth.role.${value}`),
  pinHash: 'unseen',
  active: yesOrNo,
  lendingLimit: money,
  permissions: (rights, {t}) => list(GRANTABLE.filter(right => rights[right]).map(right => t(`staff.right.${right}`))),

  phone: text,
  contactPhone: text,
  idType: text,
  idNumber: maskId,
  idPhotoKeys: 'unseen',
  photoKey: 'unseen',
  relativeName: text,
  place: text,
  warning: text,
  language: value => labelIn(languageOptions, value),
  duplicateOf: (_, reader) => yesOrNo(true, reader),
  mergedInto: (_, reader) => yesOrNo(true, reader),

  principal: money,
  ratePct: percent,
  startDate: day,
  termMonths: months,
  splitMode: word,
  provisionalNo: text,
  loanNo: text,
  oldNo: text,
  scheme: terms,
  terms,
  fee: money,
  feeAmount: money,
  feePct: percent,
  rateBands: (bands, {t}) => list(bands.map(band => t('activity.rateBand', band))),
  payoutMethod: method,
  isOldEntry: yesOrNo,
  payoutDate: day,
  interestPaidUntil: day,
  description: text,
  category: text,
  appraisedValue: money,
  weightG: weight,
  stoneWeightG: weight,
  purity: text,
  metal: word,
  brand: text,
  model: text,
  serial: text,
  packetNo: text,

  date: day,
  countsOn: day,
  dueDate: day,
  lastDay: day,
  receiptNo: text,
  amount: money,
  costs: money,
  method,
  note: text,
  reason: text,
  rounding: yesOrNo,
  collectedBy: text,
  buyer: text,
  authority: word,
  reference: text,
  channel: word,

  direction: word,
  entryKind: word,
  expenseHead: text,
  counted: money,
  expected: money,
  toBranchId: branch,
  otherBranchId: branch,
  pieces: (pieces, {format}) => list(pieces.map(({value, count}) => `${count} × ${format.money(value)}`)),

  detail: text,
  missing: howMany,
  unexpected: howMany,
  fileName: text,
  loans: text,
  customers: text,
  state: word,

  ownerUserId: null,
  pinSalt: null,
  pinLength: null,
  createdAt: null,
  createdBy: null,
  createdIn: null,
  createdOn: null,
  importBatchId: null,
  broughtForward: null,
  customerId: null,
  loanId: null,
  itemId: null,
  schemeId: null,
  targetId: null,
  subjectId: null,
  formerNo: null,
  position: null,
  madeAt: null,
  paidAt: null,
  printed: null,
  kind: null,
  fileDigest: null,
};
