import {laterOf, type Day} from '@core/dates';
import {billFor, settlementBill} from '@core/loans';
import type {Fields, Language} from '@core/records';
import {t} from '@/i18n';
import {createFormat} from '@/lib/format';
import type {LoanSummary} from '@/store';
import {fillWording, wordingOf, type Blank} from './wording';

interface AboutLoan {
  settings: Fields<'business'>;
  loan: Pick<LoanSummary, 'number' | 'customerName' | 'firstItem' | 'itemCount' | 'state'>;
  /** The customer's, or the phone's if they have none on record. */
  language: Language;
  today: Day;
}

/** Amounts are those of the due date while it is ahead, and today's once it has passed. */
export function loanBlanks({settings, loan, language, today}: AboutLoan): Record<Blank<'overdue'>, string> {
  const format = createFormat({...settings, language});
  const {state, firstItem, itemCount} = loan;
  const day = laterOf(today, state.dueDate);
  return {
    name: loan.customerName,
    loan: loan.number,
    items: itemCount > 1 ? t('paper.andMore', {item: firstItem, more: itemCount - 1, lng: language}) : firstItem,
    dueDate: format.day(state.dueDate),
    interest: format.money(billFor(state, day).total),
    total: format.money(settlementBill(state, day).total),
    shop: settings.name,
  };
}

/** The reminder that staff send by SMS, WhatsApp or the share sheet. */
export function customerMessage(kind: 'upcoming' | 'overdue', about: AboutLoan) {
  return fillWording(kind, wordingOf(about.settings, kind, about.language), loanBlanks(about));
}
