import {z} from 'zod';
import {addDays, type Day} from '@core/dates';
import {statusOn} from '@core/loans';
import {loanNumber} from '@core/numbers';
import {field, recordRules, type Fields, type Language} from '@core/records';
import {standardWording, unknownBlanks, wordingKey, type WordingKind} from '@/documents/wording';
import {perform, Refusal, workOnLoan, type Shift} from '@/session';

const {logoKey, licenceNo, ticketTerms, usDisclosure} = recordRules.business.schema.shape;
export const ticketSettings = z.object({logoKey, licenceNo, ticketTerms, usDisclosure});
export const wordingForm = z.object({text: field.requiredText(field.LIMITS.page)});

export function saveTicketSettings(shift: Shift, actionId: string, values: z.output<typeof ticketSettings>) {
  return perform(shift, actionId, work => work.editSettings(values));
}

export function saveWording(
  shift: Shift,
  actionId: string,
  {kind, language, text}: {kind: WordingKind; language: Language; text: string},
) {
  return perform(shift, actionId, work => {
    const [blank] = unknownBlanks(kind, text);
    if (blank) {
      throw new Refusal('paper.wording.unknownBlank', {field: 'text', values: {blank}});
    }
    const key = wordingKey(kind, language);
    const wording = {...work.settings.wording, [key]: text.trim()};
    if (wording[key] === standardWording(kind, language)) {
      delete wording[key];
    }
    return work.editSettings({wording});
  });
}

/** One action must fit in one push, and one PDF in a cheap phone's memory. */
export const MOST_NOTICES = 200;

/** A notice never names a last day that falls inside the owner's notice period. */
export const earliestLastDay = (today: Day, {noticeDays}: Fields<'business'>) =>
  addDays(today, Math.max(1, noticeDays));

export interface NoticeBatch {
  kind: Fields<'notice'>['kind'];
  lastDay: Day;
  loanIds: string[];
}

export function recordNotices(shift: Shift, actionId: string, {kind, lastDay, loanIds}: NoticeBatch) {
  return perform(shift, actionId, async work => {
    const earliest = earliestLastDay(work.today, work.settings);
    if (loanIds.length > MOST_NOTICES) {
      throw new Refusal('paper.notices.tooMany', {values: {most: MOST_NOTICES}});
    }
    if (lastDay < earliest) {
      throw new Refusal('paper.notices.tooSoon', {values: {date: earliest}});
    }
    for (const loanId of loanIds) {
      const loan = await workOnLoan(work, loanId);
      const values = {number: loanNumber(loan.history.loan)};
      if (statusOn(loan.state, work.today, work.settings.graceDays) !== 'overdue') {
        throw new Refusal('paper.notices.notOverdue', {values});
      }
      if (kind === 'auction' && loan.state.onHold) {
        throw new Refusal('paper.notices.held', {values});
      }
      await loan.add('notice', {kind, lastDay});
    }
  });
}
