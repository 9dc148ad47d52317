import {isDay, type Day} from '@core/dates';
import {oldLoanPayoutDate, payoutOf} from '@core/loans';
import {sum, type Money} from '@core/money';
import {LIMITS, type Fields, type FieldsInput, type Method} from '@core/records';
import {usualTerms} from '@core/usualTerms';
import {mustBeWithinRateCap, perform, Refusal, type Shift, type Work} from '@/session';
import {findCustomer, findRecord} from '@/store';

export type NewItem = Omit<FieldsInput<'item'>, 'loanId' | 'position' | 'category'> & {id?: string; category?: string};

/** What is left out comes from the scheme, or else from the shop's settings. */
export interface NewLoan {
  id?: string;
  customerId: string;
  items: NewItem[];
  principal: Money;
  ratePct?: number;
  termMonths?: number;
  /** A day before today makes it an old entry. */
  startDate?: Day;
  splitMode?: Fields<'loan'>['splitMode'];
  schemeId?: string | null;
  fee?: Money;
  payoutMethod?: Method;
  packet?: {packetNo?: string; place?: string};
  isOldEntry?: boolean;
  interestPaidUntil?: Day | null;
  oldNo?: string;
  /** The voided loan that this one corrects. */
  copyOfLoanId?: string;
}

async function oldPayoutDate(work: Work, startDate: Day, copyOfLoanId?: string) {
  const {today} = work;
  const firstLedgerDay = work.branch.fields.firstLedgerDay ?? today;
  const usualDay = oldLoanPayoutDate({startDate, firstLedgerDay, today, byOwner: work.person.fields.role === 'owner'});
  const voided = copyOfLoanId ? (await findRecord(work.db, 'loan', copyOfLoanId))?.fields : undefined;
  // The void put back what had been paid out. Taking it out again today leaves past days as they were.
  const wasPutBack = voided && (!voided.isOldEntry || voided.payoutDate !== null);
  return usualDay && wasPutBack ? today : usualDay;
}

async function datesOf(work: Work, {startDate = work.today, interestPaidUntil = null, ...input}: NewLoan) {
  const {today} = work;
  if (!isDay(startDate) || startDate > today) {
    throw new Refusal(isDay(startDate) ? 'problems.futureDate' : 'problems.badDate', {field: 'startDate'});
  }
  if (interestPaidUntil !== null && (interestPaidUntil < startDate || interestPaidUntil > today)) {
    throw new Refusal('pledge.refusal.paidUntil', {field: 'interestPaidUntil'});
  }
  const isOldEntry = Boolean(input.isOldEntry) || startDate < today;
  const payoutDate = isOldEntry ? await oldPayoutDate(work, startDate, input.copyOfLoanId) : null;
  return {startDate, interestPaidUntil, isOldEntry, payoutDate};
}

async function chosenScheme(work: Work, schemeId: string | null | undefined) {
  if (!schemeId) {
    return undefined;
  }
  const scheme = await findRecord(work.db, 'scheme', schemeId);
  if (!scheme?.fields.active) {
    throw new Refusal('pledge.refusal.schemeGone', {field: 'schemeId'});
  }
  return scheme;
}

function putItem(work: Work, loanId: string, {id, category = '', ...item}: NewItem, position: number) {
  try {
    const {fields} = work.put('item', {...item, category, loanId, position}, id);
    if (fields.stoneWeightG && fields.stoneWeightG >= (fields.weightG ?? 0)) {
      throw new Refusal('pledge.refusal.stoneWeight', {field: 'stoneWeightG'});
    }
    return fields;
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.key, {field: `items.${position}.${error.field}`}) : error;
  }
}

/** Lends on goods, or enters a loan that was made before the shop used the app. */
export function createLoan(shift: Shift, actionId: string, input: NewLoan) {
  return perform(shift, actionId, async work => {
    const {principal, packet} = input;
    const customer = await findCustomer(work.db, input.customerId);
    if (!customer) {
      throw new Refusal('pledge.refusal.customerGone', {field: 'customerId'});
    }
    if (input.items.length === 0 || input.items.length > LIMITS.itemsPerLoan) {
      throw new Refusal('pledge.refusal.itemCount', {values: {most: LIMITS.itemsPerLoan}});
    }
    if (!Number.isSafeInteger(principal)) {
      throw new Refusal('problems.notANumber', {field: 'principal'});
    }

    const scheme = await chosenScheme(work, input.schemeId);
    const usual = usualTerms(work.settings, scheme?.fields, principal);
    const terms: FieldsInput<'loan'> = {
      ...(await datesOf(work, input)),
      branchId: work.branch.id,
      customerId: customer.id,
      provisionalNo: await work.number('loanNo'),
      principal,
      ratePct: input.ratePct ?? usual.ratePct,
      termMonths: input.termMonths ?? usual.termMonths,
      splitMode: input.splitMode ?? 'value',
      scheme: usual.scheme,
      schemeId: scheme?.id,
      fee: input.fee ?? usual.fee,
      payoutMethod: input.payoutMethod,
      oldNo: input.oldNo?.trim(),
    };
    const loan = work.put('loan', terms, input.id);

    const value = sum(input.items.map((item, position) => putItem(work, loan.id, item, position).appraisedValue));
    if (principal > value) {
      throw new Refusal('pledge.refusal.overValue', {field: 'principal', values: {value}});
    }
    if (payoutOf(loan.fields).handedOver <= 0) {
      throw new Refusal('pledge.refusal.nothingHandedOver', {field: 'principal'});
    }
    // A loan from an earlier day is recorded at the rate that was agreed then.
    if (loan.fields.startDate === work.today) {
      mustBeWithinRateCap(work, loan.fields.ratePct);
      usual.scheme?.rateSteps.forEach(step => mustBeWithinRateCap(work, step.ratePct));
    }
    if (packet?.packetNo?.trim() || packet?.place?.trim()) {
      work.put('packet', {loanId: loan.id, packetNo: packet.packetNo?.trim(), place: packet.place?.trim()});
    }
  });
}
