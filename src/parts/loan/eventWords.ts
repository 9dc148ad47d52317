import type {LoanReplay, LoanStep} from '@core/loans';
import type {Translate} from '@/i18n';

interface Told {
  title: string;
  facts?: (string | false | null)[];
}

/** What happened at one step of a loan, in a line and a few facts. */
export function tellStep(t: Translate, step: LoanStep, replay: LoanReplay): Told {
  const {event, figures, excess} = step;
  const {type, fields} = event;
  const collectedBy = (name: string) => name && t('loans.history.collectedBy', {name});
  switch (type) {
    case 'payment':
      return {
        title: t('loans.history.payment', {amount: fields.amount}),
        facts: [
          t('loans.history.split', {interest: figures.interestPart, principal: figures.principalPart}),
          excess > 0 && t('loans.history.excess', {amount: excess}),
          fields.note,
        ],
      };
    case 'renewal':
      return {
        title: t('loans.history.renewal', {day: fields.dueDate}),
        facts: [fields.ratePct !== null && t('loans.terms.perMonth', {rate: fields.ratePct})],
      };
    case 'waiver':
      return {
        title: t(`loans.history.${fields.rounding ? 'rounding' : 'waiver'}`, {amount: step.waived}),
        facts: [fields.reason],
      };
    case 'topUp':
    case 'refund':
      return {title: t(`loans.history.${type}`, {amount: fields.amount})};
    case 'itemRelease':
    case 'release':
      return {title: t(`loans.history.${type}`), facts: [collectedBy(fields.collectedBy)]};
    case 'forfeit':
    case 'lostTicket':
      return {title: t(`loans.history.${type}`), facts: [fields.note]};
    case 'sale': {
      const surplus = replay.state.sale?.recordId === event.id ? replay.state.sale.surplus : 0;
      const result = t(`loans.history.${surplus < 0 ? 'shortfall' : 'surplus'}`, {amount: Math.abs(surplus)});
      return {title: t('loans.history.sale', {amount: fields.amount}), facts: [surplus !== 0 && result, fields.buyer]};
    }
    case 'void': {
      const target = replay.steps.find(other => other.event.id === fields.targetId);
      const title = target
        ? t('loans.history.void', {entry: tellStep(t, target, replay).title})
        : t(fields.targetId === fields.loanId ? 'loans.history.loanVoid' : 'loans.history.entryVoid');
      return {title, facts: [fields.reason]};
    }
    case 'hold':
      return {title: t(`loans.warning.${fields.authority}`, {reference: fields.reference}), facts: [fields.note]};
    case 'holdLift':
      return {title: t('loans.history.holdLift'), facts: [fields.reason]};
    case 'notice':
      return {title: t(`loans.history.notice.${fields.kind}`), facts: [fields.note]};
    case 'reminder':
      return {title: t(`loans.history.reminder.${fields.channel}`)};
  }
}
